import type { Lesson, Trip } from '@dlt/domain/contract/trips';
import { MINUTE, plus } from '@dlt/domain/time';

export const startOf = (trip: Trip): string =>
  trip.kind === 'lesson' ? trip.start : trip.requestedAt;

export const endOf = ({ start, durationMin }: Pick<Lesson, 'start' | 'durationMin'>): Date =>
  plus(new Date(start), durationMin * MINUTE);

/** Null for a ride whose driver has not entered the fare. */
export const cashDueOf = (trip: Trip): number | null =>
  trip.kind === 'lesson' ? trip.priceCash : trip.fareCash;

export const otherSideOf = (trip: Trip): Trip['customer'] =>
  trip.side === 'customer' ? trip.provider : trip.customer;
