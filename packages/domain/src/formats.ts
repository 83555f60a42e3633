import type { LocalDate } from './calendar';
import type { Language } from './language';
import { decimalsOf } from './money';

/** How one language writes the region's money and times, whatever zone the device is in. */
export interface Formats {
  money: (amount: number) => string;
  /** 1250.50 or 1250,50: an amount as the starting text of a field */
  figure: (amount: number) => string;
  /** 14:30 */
  time: (instant: Date | string) => string;
  /** Tue 12 Jan */
  day: (instant: Date | string) => string;
  /** Tue 12 Jan, 14:30 */
  dayAndTime: (instant: Date | string) => string;
  /** 12 Jan 2027, unless other parts are asked for */
  date: (date: LocalDate, parts?: Intl.DateTimeFormatOptions) => string;
}

export function formatsFor(
  language: Language,
  { timeZone, currency, country }: { timeZone: string; currency: string; country: string },
): Formats {
  const locale = `${language}-${country}`;
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const figure = new Intl.NumberFormat(locale, {
    useGrouping: false,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: decimalsOf(currency),
  });
  const showing = (parts: Intl.DateTimeFormatOptions): Formats['time'] => {
    const format = new Intl.DateTimeFormat(locale, { ...parts, timeZone });
    return (instant) => format.format(new Date(instant));
  };
  const time = showing({ timeStyle: 'short' });
  const day = showing({ weekday: 'short', day: 'numeric', month: 'short' });

  return {
    money: (amount) => money.format(amount),
    figure: (amount) => figure.format(amount),
    time,
    day,
    dayAndTime: (instant) => `${day(instant)}, ${time(instant)}`,
    date: (date, parts = { day: 'numeric', month: 'short', year: 'numeric' }) =>
      new Date(date).toLocaleDateString(locale, { ...parts, timeZone: 'UTC' }),
  };
}
