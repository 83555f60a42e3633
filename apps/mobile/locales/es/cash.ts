import type * as en from '../en';

export const cash: typeof en.cash = {};
