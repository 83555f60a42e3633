import type { Span } from '@dlt/domain/spans';
import { BEFORE_SET_OFF } from '@dlt/domain/statuses';
import type { TripRow } from '../../db/schema/trips';
import type { Tx } from '../../runtime/context';
import type { TripReaction } from '../trips/tripReaction';
import { deleteLeaveReminder, IN_THE_DIARY } from './commitmentQueries';
import { setLeaveReminders } from './leaveReminders';
import { cutOutBookedSlot, refreshOpenSlots } from './openSlots';
import { spanOfRow } from './rowSpans';
import { deleteSlots, lockDiary } from './slotQueries';

/** For when a lesson or a private entry has come into `span`, or gone from it. */
export async function commitmentChanged(tx: Tx, instructorId: string, span: Span): Promise<void> {
  await refreshOpenSlots(tx, instructorId, span);
  await setLeaveReminders(tx, instructorId, new Date(span.start));
}

const slotHeldBy = (lesson: TripRow | null): string | null =>
  lesson && IN_THE_DIARY.includes(lesson.status) ? lesson.slotId : null;

/** Keeps one booked slot under each lesson in the diary. A move gives the lesson a new `slotId`. */
export const availabilityReaction: TripReaction = async (tx, { before, after }) => {
  const { kind, providerId: instructorId, status, startsAt } = after;
  const [released, taken] = [slotHeldBy(before), slotHeldBy(after)];
  if (kind !== 'lesson' || !instructorId) return;
  if (released === taken && !BEFORE_SET_OFF.includes(status)) return;

  await lockDiary(tx.db, instructorId);
  if (released === taken) return setLeaveReminders(tx, instructorId, startsAt);

  if (before && released) {
    await deleteSlots(tx.db, [released]);
    await deleteLeaveReminder(tx.db, before.id);
    await commitmentChanged(tx, instructorId, spanOfRow(before));
  }
  if (taken) {
    await cutOutBookedSlot(tx, instructorId, spanOfRow(after), taken);
    await setLeaveReminders(tx, instructorId, startsAt);
  }
};
