import type * as en from '../en';

export const trips: typeof en.trips = {};
