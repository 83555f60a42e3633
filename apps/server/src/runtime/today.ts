import { dateAt, startOfDay, type LocalDate } from '@dlt/domain/calendar';
import type { Context } from './context';

/** The date in the region, by the context's clock. */
export const todayIn = ({ clock, region }: Context): LocalDate =>
  dateAt(clock.now(), region.timeZone);

export const startOfToday = (ctx: Context): Date => startOfDay(todayIn(ctx), ctx.region.timeZone);
