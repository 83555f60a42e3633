import { dateAt, startOfDay } from '@dlt/domain/calendar';
import { firstLapsed, nextExpiryEvent, remindersDue, type ExpiryDates } from '@dlt/domain/expiry';
import { providers } from '../../db/schema/providers';
import type { Context } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { todayIn } from '../../runtime/today';
import { notify } from '../notifications/notify';
import { presenceChanged } from '../rides/presence';
import { expiringNotice, lapsedNotice } from './notices';
import { updateProvider } from './queries';

export function nextExpiryCheck(ctx: Context, dates: ExpiryDates): Date | null {
  const day = nextExpiryEvent(dates, todayIn(ctx));
  return day ? startOfDay(day, ctx.region.timeZone) : null;
}

export const expiryDeadline = deadline(providers, 'expiryCheckAt', async (tx, provider) => {
  const { userId, expiryCheckAt } = provider;
  const today = todayIn(tx);
  const lapsed = firstLapsed(provider, today);
  if (lapsed) {
    await presenceChanged(tx, userId, false);
    return notify(tx, userId, lapsedNotice(tx.region, lapsed));
  }

  // The check runs late if the server was down on its day.
  const dueOn = expiryCheckAt ? dateAt(expiryCheckAt, tx.region.timeZone) : today;
  for (const expiry of remindersDue(provider, dueOn, today)) {
    await notify(tx, userId, expiringNotice(tx.region, expiry));
  }
  await updateProvider(tx.db, userId, { expiryCheckAt: nextExpiryCheck(tx, provider) });
});
