import { addDays, type LocalDate } from './calendar';
import { DOCUMENTS, type DocumentKind } from './contract/providers';

const REMINDER_DAYS = [60, 30, 7] as const;

export type ExpiryDates = Record<`${DocumentKind}Expires`, LocalDate | null>;

export interface Expiry {
  document: DocumentKind;
  /** The last day on which it is good. */
  expires: LocalDate;
}

/** A provider's documents, the soonest to expire first. */
export function expiriesOf(dates: ExpiryDates): Expiry[] {
  return DOCUMENTS.flatMap((document) => {
    const expires = dates[`${document}Expires`];
    return expires ? { document, expires } : [];
  }).sort((a, b) => a.expires.localeCompare(b.expires));
}

export function firstLapsed(dates: ExpiryDates, today: LocalDate): Expiry | undefined {
  return expiriesOf(dates).find(({ expires }) => expires < today);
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
