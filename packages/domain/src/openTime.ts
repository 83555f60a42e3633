import {
  addWeeks,
  daysBetween,
  endOfDay,
  instantAt,
  MINUTES_PER_DAY,
  startOfDay,
  weekdayOf,
  type LocalDate,
} from './calendar';
import { join, spanOf, subtract, type Span } from './spans';

/** How far ahead weekly hours are open for booking. */
export const WEEKS_AHEAD = 12;

/** Hours on the region's clocks, such as 09:00 to 17:00. The day ends at 24:00. */
export interface WeeklyWindow {
  weekday: number;
  from: string;
  to: string;
}

/** A dated change to the weekly hours. */
export interface Exception extends Span {
  kind: 'added' | 'removed' | 'days_off';
}

export function minuteOf(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

export function timeOfDayAt(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** Two times on the region's clocks, in minutes from the midnight that begins `date`. */
export function spanOn(date: LocalDate, from: number, to: number, timeZone: string): Span {
  return spanOf(instantAt(date, from, timeZone), instantAt(date, to, timeZone));
}

/** From midnight to midnight, both dates included. */
export function wholeDays(from: LocalDate, to: LocalDate, timeZone: string): Span {
  return spanOf(startOfDay(from, timeZone), endOfDay(to, timeZone));
}

export function lastWeeklyDate(today: LocalDate): LocalDate {
  return addWeeks(today, WEEKS_AHEAD);
}

/** The time that weekly hours cover on these dates, both included. */
export function weeklyTime(
  hours: readonly WeeklyWindow[],
  from: LocalDate,
  to: LocalDate,
  timeZone: string,
): Span[] {
  const firstWeekday = weekdayOf(from);
  const at = (day: number, time: string): number =>
    instantAt(from, day * MINUTES_PER_DAY + minuteOf(time), timeZone).getTime();
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, day) =>
    hours
      .filter(({ weekday }) => weekday % 7 === (firstWeekday + day) % 7)
      .map((window) => ({ start: at(day, window.from), end: at(day, window.to) })),
  );
  return join(days.flat());
}

/** Weekly time as changed by each exception, oldest first, less what is already taken. */
export function openTime(
  weekly: Span[],
  exceptions: readonly Exception[],
  taken: readonly Span[],
): Span[] {
  const offered = exceptions.reduce(
    (time, exception) =>
      exception.kind === 'added' ? join([...time, exception]) : subtract(time, [exception]),
    weekly,
  );
  return subtract(offered, taken);
}
