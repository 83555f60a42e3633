import { dateAt, endOfDay, type LocalDate } from '@dlt/domain/calendar';
import { lastWeeklyDate, wholeDays, type WeeklyWindow } from '@dlt/domain/openTime';
import { lockUser } from '../../db/locks';
import { weeklyHours } from '../../db/schema/availability';
import type { Actor } from '../../http/gate';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { todayIn } from '../../runtime/today';
import { saveWeeklyHours } from './hoursQueries';
import { refreshOpenSlots } from './openSlots';
import { lockDiary } from './slotQueries';

/** Opens the hours from a date to the horizon, and again tomorrow when the horizon has moved. */
async function layOut(
  tx: Tx,
  instructorId: string,
  hours: WeeklyWindow[],
  from: LocalDate,
): Promise<void> {
  const { timeZone } = tx.region;
  const rollAt = hours.length > 0 ? endOfDay(todayIn(tx), timeZone) : null;
  // The deadline holds this row before it can lock the diary, so everyone keeps that order.
  await saveWeeklyHours(tx.db, { instructorId, hours, rollAt });
  await lockDiary(tx.db, instructorId);
  await refreshOpenSlots(tx, instructorId, wholeDays(from, lastWeeklyDate(todayIn(tx)), timeZone));
}

export function setWeeklyHours(ctx: Context, actor: Actor, hours: WeeklyWindow[]): Promise<void> {
  return transaction(ctx, async (tx) => {
    await lockUser(tx.db, actor.id);
    await layOut(tx, actor.id, hours, todayIn(tx));
  });
}

export const rollWeeklyHours = deadline(
  weeklyHours,
  'rollAt',
  (tx, { instructorId, hours, rollAt }) => {
    const dueOn = dateAt(rollAt ?? tx.clock.now(), tx.region.timeZone);
    return layOut(tx, instructorId, hours, lastWeeklyDate(dueOn));
  },
);
