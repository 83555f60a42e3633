import { dateAt, datesOfWeek, type LocalDate } from './calendar';
import type { CashEntry, CashTotals, CashWeek } from './contract/cash';
import { roundMoney } from './money';

type Cash = Pick<CashEntry, 'cashDue' | 'cashReceived'>;

export function shortfallOf({ cashDue, cashReceived }: Cash, currency: string): number {
  if (cashDue === null || cashReceived === null) return 0;
  return roundMoney(Math.max(0, cashDue - cashReceived), currency);
}

function totalsOf(trips: Cash[], currency: string): CashTotals {
  const sum = (amountOf: (trip: Cash) => number | null): number =>
    trips.reduce((total, trip) => roundMoney(total + (amountOf(trip) ?? 0), currency), 0);
  return {
    trips: trips.length,
    due: sum((trip) => trip.cashDue),
    received: sum((trip) => trip.cashReceived),
    short: sum((trip) => shortfallOf(trip, currency)),
    unrecorded: trips.filter((trip) => trip.cashReceived === null).length,
  };
}

/** Totals one week's trips. A trip counts on the local day on which it was due to start. */
export function cashWeekOf(
  monday: LocalDate,
  trips: (Cash & { startsAt: Date })[],
  { timeZone, currency }: { timeZone: string; currency: string },
): CashWeek {
  const dated = trips.map((trip) => ({ ...trip, date: dateAt(trip.startsAt, timeZone) }));
  const days = datesOfWeek(monday).map((date) => {
    const thatDay = dated.filter((trip) => trip.date === date);
    return { date, ...totalsOf(thatDay, currency) };
  });
  return { monday, days, ...totalsOf(trips, currency) };
}
