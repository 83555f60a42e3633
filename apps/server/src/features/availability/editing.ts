import type { Span } from '@dlt/domain/spans';
import { DAY } from '@dlt/domain/time';
import type { Actor } from '../../http/gate';
import { formatsOf } from '../../region/formats';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { alreadyOver, timeBooked, tooFarAhead } from './refusals';
import { lockDiary, selectSlots } from './slotQueries';

/** How far ahead anything can be entered. */
export const DIARY_REACH = 367 * DAY;

export function editDiary<Result>(
  ctx: Context,
  actor: Actor,
  edit: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transaction(ctx, async (tx) => {
    await lockDiary(tx.db, actor.id);
    return edit(tx);
  });
}

export function requireWithinReach({ clock }: Context, { end }: Span, field = 'end'): void {
  const now = clock.now().getTime();
  if (end <= now) throw alreadyOver(field);
  if (end > now + DIARY_REACH) throw tooFarAhead(field);
}

/** Lessons that are over do not stand in the way. */
export async function requireUnbooked(tx: Tx, instructorId: string, span: Span): Promise<void> {
  const slots = await selectSlots(tx.db, instructorId, span);
  const lesson = slots.find(({ booked, endsAt }) => booked && endsAt > tx.clock.now());
  if (lesson) throw timeBooked(lesson.startsAt, formatsOf(tx.region));
}
