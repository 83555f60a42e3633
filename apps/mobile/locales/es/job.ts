import type * as en from '../en';

export const job: typeof en.job = {};
