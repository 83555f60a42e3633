import type { privateEntryForm } from '@dlt/domain/contract/availability';
import { spanOf, type Span } from '@dlt/domain/spans';
import { DAY } from '@dlt/domain/time';
import type { z } from 'zod';
import type { EntryRow } from '../../db/schema/availability';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import type { Context, Tx } from '../../runtime/context';
import { requireWithinRegion } from '../places/withinRegion';
import { deleteEntry, insertEntry, selectEntries } from './commitmentQueries';
import { editDiary, requireUnbooked, requireWithinReach } from './editing';
import { commitmentChanged } from './reaction';
import { entryTooLong, overlap } from './refusals';
import { columnsOf, spanOfRow, withStartAndEnd, type WithStartAndEnd } from './rowSpans';

type EntryForm = z.output<typeof privateEntryForm>;
type Entry = WithStartAndEnd<EntryRow>;

async function requireRoom(tx: Tx, instructorId: string, span: Span): Promise<void> {
  requireWithinReach(tx, span);
  if (span.end - span.start > DAY) throw entryTooLong();
  await requireUnbooked(tx, instructorId, span);
  if ((await selectEntries(tx.db, instructorId, span)).length > 0) throw overlap();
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

async function strikeOut(tx: Tx, instructorId: string, id: string): Promise<void> {
  const entry = found(await deleteEntry(tx.db, instructorId, id));
  await commitmentChanged(tx, instructorId, spanOfRow(entry));
}

export function addEntry(ctx: Context, actor: Actor, form: EntryForm): Promise<Entry> {
  return editDiary(ctx, actor, (tx) => enter(tx, actor.id, form));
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

export function removeEntry(ctx: Context, actor: Actor, id: string): Promise<void> {
  return editDiary(ctx, actor, (tx) => strikeOut(tx, actor.id, id));
}
