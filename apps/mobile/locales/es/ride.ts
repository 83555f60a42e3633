import type * as en from '../en';

export const ride: typeof en.ride = {};
