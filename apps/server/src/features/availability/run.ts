import { dateAt, type LocalDate } from '@dlt/domain/calendar';
import type { Place } from '@dlt/domain/contract/values';
import type { Point } from '@dlt/domain/geo';
import { wholeDays } from '@dlt/domain/openTime';
import { isBehind, planRun, routeOf, type Approach, type Commitment } from '@dlt/domain/travel';
import type { TripRow } from '../../db/schema/trips';
import type { Context } from '../../runtime/context';
import { selectEntries, selectLessons, selectServiceArea } from './commitmentQueries';
import { spanOfRow } from './rowSpans';

interface Stop extends Commitment {
  id: string;
  date: LocalDate;
  lesson: TripRow | null;
  title: string | null;
  place: Place | null;
}

export type PlannedStop = Stop & Approach;

/**
 * The lessons and private entries of these dates in order, each with the drive that leads to it.
 * A day begins in the middle of the area that the instructor serves.
 */
export async function planDays(
  { db, region, settings }: Context,
  instructorId: string,
  from: LocalDate,
  to = from,
): Promise<PlannedStop[]> {
  const days = wholeDays(from, to, region.timeZone);
  const lessons = await selectLessons(db, instructorId, days);
  const entries = await selectEntries(db, instructorId, days);
  const base = (await selectServiceArea(db, instructorId)) ?? region.centre;

  const timeOf = (row: Pick<TripRow, 'id' | 'startsAt' | 'endsAt'>) => ({
    ...spanOfRow(row),
    id: row.id,
    date: dateAt(row.startsAt, region.timeZone),
  });
  const stops: Stop[] = [
    ...lessons.map((lesson) => ({
      ...timeOf(lesson),
      ...routeOf(lesson.pickup, lesson.destination),
      lesson,
      title: null,
      place: lesson.pickup,
    })),
    ...entries.map(({ title, place, ...entry }) => ({
      ...timeOf(entry),
      ...routeOf(place),
      lesson: null,
      title,
      place,
    })),
  ];
  const dates = [...new Set(stops.map(({ date }) => date))].sort();
  const stopsOn = (date: LocalDate): Stop[] => stops.filter((stop) => stop.date === date);
  return dates.flatMap((date) => planRun(stopsOn(date), base, settings));
}

/** Times the next drive from `here`, as the instructor may have gone anywhere since the last stop. */
export function settingOutFrom(
  { clock, settings }: Context,
  here: Point,
  run: PlannedStop[],
): PlannedStop[] {
  const ahead = run.filter((stop) => !isBehind(stop, clock.now()));
  const retimed = planRun(ahead, here, settings);
  return run.map((stop) => retimed.find(({ id }) => id === stop.id) ?? stop);
}
