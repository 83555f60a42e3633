import { mondayOf, sundayOf } from '@dlt/domain/calendar';
import type { availabilityEndpoints } from '@dlt/domain/contract/availability';
import { givenPoint } from '@dlt/domain/geo';
import { wholeDays } from '@dlt/domain/openTime';
import { datesOf } from '@dlt/domain/spans';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import type { Context } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { tripViews, type LessonView } from '../trips/view';
import { selectRequests } from './commitmentQueries';
import { listDaysOff } from './daysOff';
import { selectWeeklyHours } from './hoursQueries';
import { withStartAndEnd } from './rowSpans';
import { planDays, settingOutFrom, type PlannedStop } from './run';
import { selectSlots } from './slotQueries';

type Week = z.output<typeof availabilityEndpoints.getDiary.reply>;

async function stopViews(ctx: Context, actor: Actor, stops: PlannedStop[]): Promise<Week['stops']> {
  const rows = stops.flatMap(({ lesson }) => lesson ?? []);
  const lessons = new Map(
    (await tripViews<LessonView>(ctx, actor, rows)).map((view) => [view.id, view]),
  );
  return stops.map((stop) => ({ ...stop, ...datesOf(stop), lesson: lessons.get(stop.id) ?? null }));
}

export async function runOf(
  ctx: Context,
  actor: Actor,
  { date = todayIn(ctx), lat, lon }: z.output<typeof availabilityEndpoints.getRun.query>,
): Promise<Week['stops']> {
  const run = await planDays(ctx, actor.id, date);
  const here = givenPoint(lat, lon);
  return stopViews(ctx, actor, here ? settingOutFrom(ctx, here, run) : run);
}

export async function weekOf(ctx: Context, actor: Actor, date = todayIn(ctx)): Promise<Week> {
  const monday = mondayOf(date);
  const sunday = sundayOf(date);
  const week = wholeDays(monday, sunday, ctx.region.timeZone);

  const slots = await selectSlots(ctx.db, actor.id, week);
  const daysOff = await listDaysOff(ctx, actor, new Date(week.start));
  const requests = await selectRequests(ctx.db, actor.id, ctx.clock.now());
  return {
    monday,
    open: slots.filter(({ booked }) => !booked).map(withStartAndEnd),
    stops: await stopViews(ctx, actor, await planDays(ctx, actor.id, monday, sunday)),
    daysOff: daysOff.filter(({ from }) => from <= sunday),
    requests: await tripViews<LessonView>(ctx, actor, requests),
    hasWeeklyHours: (await selectWeeklyHours(ctx.db, actor.id)).length > 0,
  };
}
