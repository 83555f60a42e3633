import { Temporal } from 'temporal-polyfill';

/** A day in the region's zone, as `YYYY-MM-DD`. Such dates sort as strings. */
export type LocalDate = string;

export const MINUTES_PER_DAY = 24 * 60;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export interface WallClock {
  date: LocalDate;
  /** Monday is 1. */
  weekday: number;
  minuteOfDay: number;
}

export function wallClockAt(instant: Date, timeZone: string): WallClock {
  const zoned = Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(
    timeZone,
  );
  return {
    date: zoned.toPlainDate().toString(),
    weekday: zoned.dayOfWeek,
    minuteOfDay: zoned.hour * 60 + zoned.minute,
  };
}

export function dateAt(instant: Date, timeZone: string): LocalDate {
  return wallClockAt(instant, timeZone).date;
}

/** A time that the clocks skip moves forward; one that they repeat means its first occurrence. */
export function instantAt(date: LocalDate, minuteOfDay: number, timeZone: string): Date {
  const wallClock = Temporal.PlainDateTime.from(date).add({ minutes: minuteOfDay });
  return new Date(wallClock.toZonedDateTime(timeZone).epochMilliseconds);
}

export function startOfDay(date: LocalDate, timeZone: string): Date {
  return instantAt(date, 0, timeZone);
}

/** The midnight that follows the date. */
export function endOfDay(date: LocalDate, timeZone: string): Date {
  return instantAt(date, MINUTES_PER_DAY, timeZone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return Temporal.PlainDate.from(date).add({ days }).toString();
}

export function addWeeks(date: LocalDate, weeks: number): LocalDate {
  return addDays(date, weeks * WEEKDAYS.length);
}

/** The same time on the region's clocks, even if they change in between. */
export function weeksAfter(instant: Date, weeks: number, timeZone: string): Date {
  const { date, minuteOfDay } = wallClockAt(instant, timeZone);
  return instantAt(addWeeks(date, weeks), minuteOfDay, timeZone);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return Temporal.PlainDate.from(from).until(to).days;
}

export function weekdayOf(date: LocalDate): number {
  return Temporal.PlainDate.from(date).dayOfWeek;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

export function sundayOf(date: LocalDate): LocalDate {
  return addDays(date, WEEKDAYS.length - weekdayOf(date));
}

export function datesOfWeek(monday: LocalDate): LocalDate[] {
  return WEEKDAYS.map((weekday) => addDays(monday, weekday - 1));
}
