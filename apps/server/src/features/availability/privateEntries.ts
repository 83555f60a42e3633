import { wallClockAt, weeksAfter } from '@dlt/domain/calendar';
import type { privateEntryForm } from '@dlt/domain/contract/availability';
import { overlaps, spanOf, type Span } from '@dlt/domain/spans';
import { between, DAY, plus } from '@dlt/domain/time';
import type { z } from 'zod';
import type { EntryRow } from '../../db/schema/availability';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import { formatsOf } from '../../region/formats';
import type { Context, Tx } from '../../runtime/context';
import { requireWithinRegion } from '../places/withinRegion';
import { deleteEntry, insertEntry, selectEntries } from './commitmentQueries';
import { DIARY_REACH, editDiary, requireUnbooked, requireWithinReach } from './editing';
import { selectDaysOff } from './hoursQueries';
import { commitmentChanged } from './reaction';
import { entryTooLong, overlap } from './refusals';
import { columnsOf, spanOfRow, withStartAndEnd, type WithStartAndEnd } from './rowSpans';

type EntryForm = z.output<typeof privateEntryForm>;
type Entry = WithStartAndEnd<EntryRow>;

async function requireRoom(tx: Tx, instructorId: string, span: Span): Promise<void> {
  requireWithinReach(tx, span);
  if (span.end - span.start > DAY) throw entryTooLong();
  await requireUnbooked(tx, instructorId, span);
  const [clash] = await selectEntries(tx.db, instructorId, span);
  if (clash) throw overlap(clash.startsAt, formatsOf(tx.region));
}

async function enter(tx: Tx, instructorId: string, form: EntryForm, id?: string): Promise<Entry> {
  const { title, place, start, end } = form;
  const span = spanOf(start, end);
  if (place) requireWithinRegion(tx.region, place, 'place');
  await requireRoom(tx, instructorId, span);
  const entry = await insertEntry(tx.db, { ...columnsOf(span), id, instructorId, title, place });
  await commitmentChanged(tx, instructorId, span);
  return withStartAndEnd(entry);
}

async function strikeOut(tx: Tx, instructorId: string, id: string): Promise<EntryRow> {
  const entry = found(await deleteEntry(tx.db, instructorId, id));
  await commitmentChanged(tx, instructorId, spanOfRow(entry));
  return entry;
}

/** The later entries with its title, on its weekday and at its time. */
async function repeatsOf({ db, region }: Tx, entry: EntryRow): Promise<EntryRow[]> {
  function timeOfWeek({ startsAt }: EntryRow): string {
    const { weekday, minuteOfDay } = wallClockAt(startsAt, region.timeZone);
    return [weekday, minuteOfDay].join();
  }
  const ahead = spanOf(entry.endsAt, plus(entry.endsAt, DIARY_REACH));
  const later = await selectEntries(db, entry.instructorId, ahead);
  return later.filter(
    (other) => other.title === entry.title && timeOfWeek(other) === timeOfWeek(entry),
  );
}

/** Enters every week or none, and answers with the first. Repeats pass over days off. */
export function addEntry(
  ctx: Context,
  actor: Actor,
  { weeks = 1, ...form }: EntryForm & { weeks?: number },
): Promise<Entry> {
  return editDiary(ctx, actor, async (tx) => {
    const first = await enter(tx, actor.id, form);
    const daysOff = (await selectDaysOff(tx.db, actor.id, form.start)).map(spanOfRow);
    for (let week = 1; week < weeks; week++) {
      const start = weeksAfter(form.start, week, tx.region.timeZone);
      const end = plus(start, between(form.start, form.end));
      if (daysOff.some((off) => overlaps(off, spanOf(start, end)))) continue;
      await enter(tx, actor.id, { ...form, start, end });
    }
    return first;
  });
}

export function replaceEntry(
  ctx: Context,
  actor: Actor,
  id: string,
  form: EntryForm,
): Promise<Entry> {
  return editDiary(ctx, actor, async (tx) => {
    await strikeOut(tx, actor.id, id);
    return enter(tx, actor.id, form, id);
  });
}

export function removeEntry(
  ctx: Context,
  actor: Actor,
  id: string,
  extent: 'once' | 'onwards',
): Promise<void> {
  return editDiary(ctx, actor, async (tx) => {
    const entry = await strikeOut(tx, actor.id, id);
    if (extent === 'once') return;
    for (const repeat of await repeatsOf(tx, entry)) await strikeOut(tx, actor.id, repeat.id);
  });
}
