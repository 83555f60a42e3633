import { addDays, type LocalDate } from './calendar';
import { DOCUMENTS, type DocumentKind } from './contract/providers';

const REMINDER_DAYS = [60, 30, 7] as const;

export type ExpiryDates = Record<`${DocumentKind}Expires`, LocalDate | null>;

export interface Expiry {
  document: DocumentKind;
  /** The last day on which it is good. */
  expires: LocalDate;
}

export function expiriesOf(dates: ExpiryDates): Expiry[] {
  return DOCUMENTS.flatMap((document) => {
    const expires = dates[`${document}Expires`];
    return expires ? { document, expires } : [];
  });
}

export function soonestExpiry(dates: ExpiryDates): Expiry {
  return expiriesOf(dates).reduce((soonest, next) =>
    next.expires < soonest.expires ? next : soonest,
  );
}

export function firstLapsed(dates: ExpiryDates, today: LocalDate): Expiry | undefined {
  const soonest = soonestExpiry(dates);
  return soonest.expires < today ? soonest : undefined;
}

/** A document that ends on this day or before it is due for renewal. */
export function renewalHorizon(today: LocalDate): LocalDate {
  return addDays(today, Math.max(...REMINDER_DAYS));
}

const reminderDates = ({ expires }: Expiry): LocalDate[] =>
  REMINDER_DAYS.map((days) => addDays(expires, -days));

/** The documents with a reminder between two days, both included. */
export function remindersDue(dates: ExpiryDates, from: LocalDate, to: LocalDate): Expiry[] {
  return expiriesOf(dates).filter((expiry) =>
    reminderDates(expiry).some((date) => date >= from && date <= to),
  );
}

/** The next day that begins with a reminder or a lapse. */
export function nextExpiryEvent(dates: ExpiryDates, today: LocalDate): LocalDate | undefined {
  return expiriesOf(dates)
    .flatMap((expiry) => [...reminderDates(expiry), addDays(expiry.expires, 1)])
    .sort()
    .find((date) => date > today);
}
