import type * as en from '../en';

export const map: typeof en.map = {};
