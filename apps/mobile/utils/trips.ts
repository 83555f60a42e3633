import type { Trip } from '@dlt/domain/contract/trips';

export const startOf = (trip: Trip): string =>
  trip.kind === 'lesson' ? trip.start : trip.requestedAt;

/** Null for a ride whose driver has not entered the fare. */
export const cashDueOf = (trip: Trip): number | null =>
  trip.kind === 'lesson' ? trip.priceCash : trip.fareCash;

export const otherSideOf = (trip: Trip): Trip['customer'] =>
  trip.side === 'customer' ? trip.provider : trip.customer;
