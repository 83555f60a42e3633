import type * as en from '../en';

export const family: typeof en.family = {};
