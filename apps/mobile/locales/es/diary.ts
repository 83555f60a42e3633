import type * as en from '../en';

export const diary: typeof en.diary = {};
