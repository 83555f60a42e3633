import type { Point } from '@dlt/domain/geo';
import type { Span } from '@dlt/domain/spans';
import { UNFINISHED } from '@dlt/domain/statuses';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { epochMs, jsonStatement } from '../../db/jsonStatement';
import { privateEntries as entries, slots } from '../../db/schema/availability';
import { isOneOf } from '../../db/schema/columns';
import { trips, type TripRow } from '../../db/schema/trips';
import { isDiaryLesson, LONGEST_LESSON } from '../availability/commitmentQueries';

export interface DiaryWindow {
  instructorId: string;
  window: Span;
  /** How far outside the window a commitment can still bear on it. */
  margin: number;
}

export interface DiaryTime {
  open: Span[];
  commitments: (Span & { id: string; pickup: Point | null; dropOff: Point | null })[];
  /** The start of the first open slot that lasts beyond the window. */
  nextOpen: number | null;
}

const asJsonRows = (query: SQL): SQL => sql`(select coalesce(json_agg(r), '[]') from (${query}) r)`;

const openSlots = sql`${slots} where ${slots.instructorId} = asked.id and not ${slots.booked}`;

const readWindows = jsonStatement<object, DiaryTime>(
  'diary_time',
  (windows) => sql`
    select
      ${asJsonRows(sql`
        select ${epochMs(slots.startsAt)} as start, ${epochMs(slots.endsAt)} as "end"
        from ${openSlots} and ${slots.endsAt} > asked.since and ${slots.startsAt} < asked.wide_until
      `)} as open,
      ${asJsonRows(sql`
        select ${trips.id}, ${epochMs(trips.startsAt)} as start, ${epochMs(trips.endsAt)} as "end",
          ${trips.pickup} as pickup, ${trips.destination} as "dropOff"
        from ${trips}
        where ${trips.providerId} = asked.id and ${isDiaryLesson}
          and ${trips.startsAt} between asked.wide_since and asked.wide_until
        union all
        select ${entries.id}, ${epochMs(entries.startsAt)}, ${epochMs(entries.endsAt)},
          ${entries.place}, null
        from ${entries}
        where ${entries.instructorId} = asked.id
          and ${entries.endsAt} > asked.wide_since and ${entries.startsAt} < asked.wide_until
      `)} as commitments,
      (
        select ${epochMs(slots.startsAt)}
        from ${openSlots} and ${slots.endsAt} > asked.until
        order by ${slots.endsAt} limit 1
      ) as "nextOpen"
    from json_to_recordset(${windows}) as asked(
      position int, id uuid,
      since timestamptz, until timestamptz, wide_since timestamptz, wide_until timestamptz
    )
    order by asked.position`,
);

/** Reads a window of each of many diaries in one statement, and answers in the order asked. */
export function selectDiaryTime(db: Db, windows: DiaryWindow[]): Promise<DiaryTime[]> {
  return readWindows(
    db,
    windows.map(({ instructorId, window, margin }, position) => ({
      position,
      id: instructorId,
      since: new Date(window.start),
      until: new Date(window.end),
      wide_since: new Date(window.start - margin - LONGEST_LESSON),
      wide_until: new Date(window.end + margin + LONGEST_LESSON),
    })),
  );
}

export async function selectUnfinishedLessons(db: Db, customerId: string): Promise<TripRow[]> {
  return db
    .select()
    .from(trips)
    .where(
      and(
        eq(trips.customerId, customerId),
        isOneOf(trips.status, UNFINISHED),
        eq(trips.kind, 'lesson'),
      ),
    );
}
