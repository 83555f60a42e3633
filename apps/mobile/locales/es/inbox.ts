import type * as en from '../en';

export const inbox: typeof en.inbox = {};
