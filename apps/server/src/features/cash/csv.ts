import { shortfallOf } from '@dlt/domain/cash';
import type { TripKind } from '@dlt/domain/contract/trips';
import type { Language, Localized } from '@dlt/domain/language';
import { decimalsOf } from '@dlt/domain/money';
import { stringify } from 'csv-stringify/sync';
import type { Region } from '../../region/region';
import type { Entry } from './queries';

const HEADINGS: Record<Language, string[]> = {
  en: ['Date', 'Trip', 'Customer', 'Due', 'Received', 'Short', 'Currency', 'Trip id'],
  es: ['Fecha', 'Servicio', 'Cliente', 'A cobrar', 'Recibido', 'Falta', 'Moneda', 'Id del viaje'],
};

const KINDS: Record<TripKind, Localized> = {
  lesson: { en: 'Lesson', es: 'Clase' },
  ride: { en: 'Ride', es: 'Viaje' },
};

export function cashCsv(
  entries: Entry[],
  { timeZone, currency }: Region,
  language: Language,
): string {
  // Swedish writes 2027-01-11 09:30, which spreadsheets read in any locale.
  const local = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const figure = (amount: number | null): string => amount?.toFixed(decimalsOf(currency)) ?? '';
  const rows = entries.map((entry) => [
    local.format(entry.startsAt),
    KINDS[entry.kind][language],
    entry.customerName,
    figure(entry.cashDue),
    figure(entry.cashReceived),
    figure(shortfallOf(entry, currency)),
    currency,
    entry.tripId,
  ]);
  return stringify([HEADINGS[language], ...rows], {
    // Without the mark, Excel garbles accents.
    bom: true,
    escape_formulas: true,
    // Some spreadsheets split on these, which would start a new cell inside a name.
    quoted_match: /[;\t\r\n]/,
  });
}
