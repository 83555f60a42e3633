import { dateAt } from '@dlt/domain/calendar';
import { leaveReminderTime } from '@dlt/domain/travel';
import { leaveReminders } from '../../db/schema/availability';
import { formatsOf } from '../../region/formats';
import type { Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { notify } from '../notifications/notify';
import { saveLeaveReminders, selectLastConfirmedStart, selectLesson } from './commitmentQueries';
import { timeToLeave } from './notices';
import { planDays } from './run';

/** Times the reminders of whole days, since one change alters the drive to the lesson after it. */
export async function setLeaveReminders(
  tx: Tx,
  instructorId: string,
  from: Date,
  to = from,
): Promise<void> {
  const { timeZone } = tx.region;
  const run = await planDays(tx, instructorId, dateAt(from, timeZone), dateAt(to, timeZone));
  await saveLeaveReminders(
    tx.db,
    run
      .filter(({ lesson }) => lesson?.status === 'confirmed' && lesson.startsAt > tx.clock.now())
      .map((stop) => ({ tripId: stop.id, remindAt: leaveReminderTime(stop) })),
  );
}

/** Every day's first drive now sets out from somewhere else. */
export async function serviceAreaChanged(tx: Tx, instructorId: string): Promise<void> {
  const now = tx.clock.now();
  const last = await selectLastConfirmedStart(tx.db, instructorId);
  if (last && last > now) await setLeaveReminders(tx, instructorId, now, last);
}

export const remindToLeave = deadline(leaveReminders, 'remindAt', async (tx, { tripId }) => {
  const lesson = await selectLesson(tx.db, tripId);
  if (lesson?.status !== 'confirmed' || !lesson.providerId) return;
  const run = await planDays(tx, lesson.providerId, dateAt(lesson.startsAt, tx.region.timeZone));
  const stop = run.find(({ id }) => id === tripId);
  if (stop) await notify(tx, lesson.providerId, timeToLeave(lesson, stop, formatsOf(tx.region)));
});
