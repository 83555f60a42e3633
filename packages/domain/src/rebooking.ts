import { weeksAfter } from './calendar';

/** The same weekday and wall-clock time, in the first later week that is still to come. */
export function sameTimeNextWeek(start: Date, now: Date, timeZone: string): Date {
  for (let weeks = 1; ; weeks++) {
    const next = weeksAfter(start, weeks, timeZone);
    if (next > now) return next;
  }
}

/** The other starts closest to the one that was wanted, in order of time. */
export function nearestStarts<Start extends { start: string }>(
  starts: Start[],
  wanted: string,
  count: number,
): Start[] {
  const distance = ({ start }: Start): number => Math.abs(Date.parse(start) - Date.parse(wanted));
  const nearest = starts
    .filter((other) => distance(other) > 0)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, count);
  return starts.filter((other) => nearest.includes(other));
}
