import type * as en from '../en';

export const places: typeof en.places = {};
