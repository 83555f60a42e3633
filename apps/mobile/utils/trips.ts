import type { Trip } from '@dlt/domain/contract/trips';
import type { Place } from '@dlt/domain/contract/values';

export const startOf = (trip: Trip): string =>
  trip.kind === 'lesson' ? trip.start : trip.requestedAt;

export const quoteOf = (trip: Trip): number =>
  trip.kind === 'lesson' ? trip.priceCash : trip.fareEstimate;

/** Null for a ride whose driver has not entered the fare. */
export const cashDueOf = (trip: Trip): number | null =>
  trip.kind === 'lesson' ? trip.priceCash : trip.fareCash;

export const otherSideOf = (trip: Trip): Trip['customer'] =>
  trip.side === 'customer' ? trip.provider : trip.customer;

/** A ride's destination, or a lesson's drop-off if it has one. */
export const lastStopOf = (trip: Trip): Place | null =>
  trip.kind === 'ride' ? trip.destination : trip.dropOff;
