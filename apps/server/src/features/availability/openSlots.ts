import { dateAt } from '@dlt/domain/calendar';
import { lastWeeklyDate, openTime, weeklyTime } from '@dlt/domain/openTime';
import { clip, join, subtract, widen, type Span } from '@dlt/domain/spans';
import type { Tx } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { selectEntries } from './commitmentQueries';
import { selectExceptions, selectWeeklyHours } from './hoursQueries';
import { columnsOf, spanOfRow } from './rowSpans';
import { deleteSlots, insertSlots, selectSlots } from './slotQueries';

async function weeklyTimeIn(tx: Tx, instructorId: string, window: Span): Promise<Span[]> {
  const { timeZone } = tx.region;
  const from = dateAt(new Date(window.start), timeZone);
  const to = dateAt(new Date(window.end), timeZone);
  const horizon = lastWeeklyDate(todayIn(tx));
  const hours = await selectWeeklyHours(tx.db, instructorId);
  return weeklyTime(hours, from, to < horizon ? to : horizon, timeZone);
}

const keyOf = ({ start, end }: Span): string => `${start}-${end}`;

/** Makes `open` the open time in `window`. A slot that stays as it was keeps its id. */
async function storeOpenTime(
  { db }: Tx,
  instructorId: string,
  window: Span,
  open: Span[],
): Promise<void> {
  const touching = await selectSlots(db, instructorId, widen(window, 1));
  const stored = touching.filter(({ booked }) => !booked);
  const booked = touching.filter((slot) => slot.booked).map(spanOfRow);
  const wanted = join([
    ...subtract(stored.map(spanOfRow), [window]),
    ...subtract(clip(open, window), booked),
  ]);

  const storedKeys = new Set(stored.map(spanOfRow).map(keyOf));
  const wantedKeys = new Set(wanted.map(keyOf));
  await deleteSlots(
    db,
    stored.filter((slot) => !wantedKeys.has(keyOf(spanOfRow(slot)))).map(({ id }) => id),
  );
  await insertSlots(
    db,
    wanted
      .filter((span) => !storedKeys.has(keyOf(span)))
      .map((span) => ({ ...columnsOf(span), instructorId, booked: false })),
  );
}

/**
 * Derives the open slots in `window` anew, under the diary's lock. Every change to a diary ends
 * here, so none has to split or join slots by itself.
 */
export async function refreshOpenSlots(tx: Tx, instructorId: string, window: Span): Promise<void> {
  const exceptions = await selectExceptions(tx.db, instructorId, window);
  const entries = await selectEntries(tx.db, instructorId, window);
  const open = openTime(
    await weeklyTimeIn(tx, instructorId, window),
    exceptions.map((exception) => ({ ...spanOfRow(exception), kind: exception.kind })),
    entries.map(spanOfRow),
  );
  await storeOpenTime(tx, instructorId, window, open);
}

export async function cutOutBookedSlot(
  tx: Tx,
  instructorId: string,
  span: Span,
  id: string,
): Promise<void> {
  await storeOpenTime(tx, instructorId, span, []);
  await insertSlots(tx.db, [{ ...columnsOf(span), id, instructorId, booked: true }]);
}
