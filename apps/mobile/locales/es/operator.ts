import type * as en from '../en';

export const operator: typeof en.operator = {};
