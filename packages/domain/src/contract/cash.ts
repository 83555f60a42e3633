import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { trip, tripKind } from './trips';
import { amount, byId, id, instant, listOf, localDate, paging } from './values';

const cashTotals = z.object({
  trips: z.int(),
  due: z.number(),
  received: z.number(),
  /** Summed trip by trip, so that one person's tip never hides another's debt. */
  short: z.number(),
  /** Trips whose cash is still to record. They count as neither received nor short. */
  unrecorded: z.int(),
});
export type CashTotals = z.output<typeof cashTotals>;

const cashWeek = cashTotals.extend({
  monday: z.iso.date(),
  days: z.array(cashTotals.extend({ date: z.iso.date() })),
});
export type CashWeek = z.output<typeof cashWeek>;

export const cashEntry = z.object({
  tripId: id,
  kind: tripKind,
  startsAt: instant,
  /** Null once the customer has deleted their account. */
  customerName: z.string().nullable(),
  /** A lesson's price, or a ride's estimate. */
  quote: amount,
  /** Null for a ride that closed without its fare. */
  cashDue: amount.nullable(),
  cashReceived: amount.nullable(),
});
export type CashEntry = z.input<typeof cashEntry>;

const cashRecord = z.object({ cashReceived: amount, fareCash: amount.optional() });
export type CashRecord = z.output<typeof cashRecord>;

export const cashEndpoints = {
  getCashWeek: {
    method: 'GET',
    path: '/me/cash',
    access: 'provider',
    summary: 'Cash due, received and short on each day of the week that holds `week`, or this one',
    query: z.object({ week: localDate.optional() }),
    reply: cashWeek,
  },
  listUnsettled: {
    method: 'GET',
    path: '/me/cash/unsettled',
    access: 'provider',
    summary: 'My completed trips that were paid short or have no cash recorded, latest first',
    query: paging,
    reply: listOf(cashEntry),
  },
  exportCash: {
    method: 'GET',
    path: '/me/cash/export',
    access: 'provider',
    summary: 'My completed trips as CSV, both dates included',
    query: z.object({ from: localDate, to: localDate }).partial(),
    produces: 'text/csv; charset=utf-8',
  },
  recordCash: {
    method: 'PUT',
    path: '/trips/:id/cash',
    access: 'provider',
    summary: 'Record all the cash received so far for a completed trip',
    params: byId,
    body: cashRecord,
    reply: trip,
  },
} as const satisfies Endpoints;
