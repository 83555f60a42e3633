import { endOfDay, startOfDay, type LocalDate } from '@dlt/domain/calendar';
import type { Page, Paging } from '@dlt/domain/contract/values';
import type { Span } from '@dlt/domain/spans';
import { onlyRow } from '../../db/rows';
import type { SlotRow } from '../../db/schema/availability';
import type { Actor } from '../../http/gate';
import { pageOf, timeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { formatsOf } from '../../region/formats';
import type { Context, Tx } from '../../runtime/context';
import { startOfToday } from '../../runtime/today';
import { selectEntries } from './commitmentQueries';
import { editDiary, requireUnbooked, requireWithinReach } from './editing';
import { deleteSpentExceptions, insertException } from './hoursQueries';
import { refreshOpenSlots } from './openSlots';
import { overlap, timeBooked } from './refusals';
import { columnsOf, spanOfRow, withStartAndEnd, type WithStartAndEnd } from './rowSpans';
import { selectSlot, selectSlotPage, selectSlots } from './slotQueries';

type Slot = WithStartAndEnd<SlotRow>;

export async function listSlots(
  ctx: Context,
  actor: Actor,
  { from, to, ...paging }: Paging & { from?: LocalDate; to?: LocalDate },
): Promise<Page<Slot>> {
  const { timeZone } = ctx.region;
  const rows = await selectSlotPage(ctx.db, actor.id, {
    ...paging,
    from: from ? startOfDay(from, timeZone) : startOfToday(ctx),
    until: to ? endOfDay(to, timeZone) : undefined,
  });
  return pageOf(rows.map(withStartAndEnd), paging.limit, ({ end, id }) => timeCursor(end, id));
}

/** Earlier days are history, which no change reaches. */
function fromToday(ctx: Context, span: Span): Span {
  requireWithinReach(ctx, span);
  return { start: Math.max(span.start, startOfToday(ctx).getTime()), end: span.end };
}

async function changeTime(
  tx: Tx,
  instructorId: string,
  kind: 'added' | 'removed',
  span: Span,
): Promise<void> {
  const exception = { ...columnsOf(span), instructorId, kind };
  await deleteSpentExceptions(tx.db, exception, startOfToday(tx));
  await insertException(tx.db, exception);
  await refreshOpenSlots(tx, instructorId, span);
}

/** Answers with the slot that now holds the time, which is wider where it joined a neighbour. */
export function addTime(ctx: Context, actor: Actor, asked: Span): Promise<Slot> {
  const span = fromToday(ctx, asked);
  return editDiary(ctx, actor, async (tx) => {
    const [clash] = [
      ...(await selectSlots(tx.db, actor.id, span)),
      ...(await selectEntries(tx.db, actor.id, span)),
    ];
    if (clash) throw overlap(clash.startsAt, formatsOf(tx.region));
    await changeTime(tx, actor.id, 'added', span);
    return withStartAndEnd(onlyRow(await selectSlots(tx.db, actor.id, span)));
  });
}

export function removeTime(ctx: Context, actor: Actor, asked: Span): Promise<void> {
  const span = fromToday(ctx, asked);
  return editDiary(ctx, actor, async (tx) => {
    await requireUnbooked(tx, actor.id, span);
    await changeTime(tx, actor.id, 'removed', span);
  });
}

export function removeSlot(ctx: Context, actor: Actor, id: string): Promise<void> {
  return editDiary(ctx, actor, async (tx) => {
    const slot = found(await selectSlot(tx.db, actor.id, id));
    if (slot.booked) throw timeBooked(slot.startsAt, formatsOf(tx.region));
    await changeTime(tx, actor.id, 'removed', spanOfRow(slot));
  });
}
