import type * as en from '../en';

export const booking: typeof en.booking = {};
