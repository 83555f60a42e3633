import { dateAt } from '@dlt/domain/calendar';
import type { DaysOff, daysOffForm } from '@dlt/domain/contract/availability';
import { wholeDays } from '@dlt/domain/openTime';
import { overlaps } from '@dlt/domain/spans';
import { plus } from '@dlt/domain/time';
import type { z } from 'zod';
import type { ExceptionRow } from '../../db/schema/availability';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import { formatsOf } from '../../region/formats';
import type { Context } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { editDiary, requireUnbooked, requireWithinReach } from './editing';
import { deleteDaysOff, insertException, selectDaysOff } from './hoursQueries';
import { refreshOpenSlots } from './openSlots';
import { alreadyOver, overlap } from './refusals';
import { columnsOf, spanOfRow } from './rowSpans';

function daysOffOf({ id, title, startsAt, endsAt }: ExceptionRow, timeZone: string): DaysOff {
  return { id, title, from: dateAt(startsAt, timeZone), to: dateAt(plus(endsAt, -1), timeZone) };
}

export async function listDaysOff(
  { db, clock, region }: Context,
  actor: Actor,
  from = clock.now(),
): Promise<DaysOff[]> {
  const rows = await selectDaysOff(db, actor.id, from);
  return rows.map((row) => daysOffOf(row, region.timeZone));
}

export function addDaysOff(
  ctx: Context,
  actor: Actor,
  { from, to, title }: z.output<typeof daysOffForm>,
): Promise<DaysOff> {
  if (from < todayIn(ctx)) throw alreadyOver('from');
  const span = wholeDays(from, to, ctx.region.timeZone);
  requireWithinReach(ctx, span, 'to');
  return editDiary(ctx, actor, async (tx) => {
    const others = await selectDaysOff(tx.db, actor.id, new Date(span.start));
    const clash = others.find((other) => overlaps(spanOfRow(other), span));
    if (clash) throw overlap(clash.startsAt, formatsOf(tx.region));
    await requireUnbooked(tx, actor.id, span);
    const row = await insertException(tx.db, {
      ...columnsOf(span),
      instructorId: actor.id,
      kind: 'days_off',
      title: title || null,
    });
    await refreshOpenSlots(tx, actor.id, span);
    return daysOffOf(row, tx.region.timeZone);
  });
}

export function removeDaysOff(ctx: Context, actor: Actor, id: string): Promise<void> {
  return editDiary(ctx, actor, async (tx) => {
    const removed = found(await deleteDaysOff(tx.db, actor.id, id));
    await refreshOpenSlots(tx, actor.id, spanOfRow(removed));
  });
}
