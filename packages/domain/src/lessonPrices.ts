import { WEEKDAYS, type LocalDate } from './calendar';
import { roundHalfUp } from './money';
import { weeklyTime } from './openTime';

export const EVENING_FROM = '18:00';

const SATURDAY = 6;
const PEAK_HOURS = WEEKDAYS.map((weekday) => ({
  weekday,
  from: weekday < SATURDAY ? EVENING_FROM : '00:00',
  to: '24:00',
}));

export interface Rates {
  hourlyPrice: number;
  /** For evenings and weekends, where the instructor has set one. */
  peakHourlyPrice: number | null;
}

export function lessonPrice(hourlyPrice: number, durationMin: number): number {
  return roundHalfUp((hourlyPrice * durationMin) / 60);
}

/** Prices the lessons that start on these dates. The calendar is asked per day, not per start. */
export function priceList(
  { hourlyPrice, peakHourlyPrice }: Rates,
  durationMin: number,
  { from, to }: { from: LocalDate; to: LocalDate },
  timeZone: string,
): (start: number) => number {
  const standard = lessonPrice(hourlyPrice, durationMin);
  if (peakHourlyPrice === null) return () => standard;

  const peak = lessonPrice(peakHourlyPrice, durationMin);
  const peakTime = weeklyTime(PEAK_HOURS, from, to, timeZone);
  return (start) =>
    peakTime.some((span) => span.start <= start && start < span.end) ? peak : standard;
}
