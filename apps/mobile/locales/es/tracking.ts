import type * as en from '../en';

export const tracking: typeof en.tracking = {};
