import { daysBetween } from '@dlt/domain/calendar';
import type { instructorEndpoints } from '@dlt/domain/contract/instructors';
import { givenPoint } from '@dlt/domain/geo';
import { priceList } from '@dlt/domain/lessonPrices';
import { wholeDays } from '@dlt/domain/openTime';
import { overlaps } from '@dlt/domain/spans';
import { freeStarts, lessonSpan, nearbyTime } from '@dlt/domain/starts';
import { routeOf } from '@dlt/domain/travel';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import { wholeList } from '../../http/paging';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { selectUnfinishedLessons } from './diaryQueries';
import { listedInstructor, readDiary, serves } from './readDiary';
import { badDates } from './refusals';

type Endpoint = typeof instructorEndpoints.listStarts;

const MAX_LISTED_DAYS = 120;

export async function listStarts(
  ctx: Context,
  actor: Actor,
  instructorId: string,
  query: z.output<Endpoint['query']>,
): Promise<z.output<Endpoint['reply']>> {
  const { from, to, durationMin, moving } = query;
  const { timeZone } = ctx.region;
  if (to < from || daysBetween(from, to) >= MAX_LISTED_DAYS) throw badDates(MAX_LISTED_DAYS);

  const instructor = await listedInstructor(ctx, instructorId);
  const route = routeOf(
    givenPoint(query.lat, query.lon),
    givenPoint(query.dropOffLat, query.dropOffLon),
  );
  if (!serves(ctx, instructor, route.from) || !serves(ctx, instructor, route.to)) {
    return { ...wholeList([]), covered: false };
  }

  const lessons = await selectUnfinishedLessons(ctx.db, actor.id);
  const changing = moving
    ? found(lessons.find(({ id, providerId }) => id === moving && providerId === instructorId))
    : undefined;
  const days = wholeDays(from, to, timeZone);
  const diary = await readDiary(ctx, instructor, days, { lessons, changing });

  const priceAt = priceList(instructor, durationMin, query, timeZone);
  const nearby = nearbyTime(diary, route);
  const starts = Array.from(freeStarts(diary, { ...route, durationMin }, days), (start) => ({
    start: new Date(start),
    priceCash: priceAt(start),
    nearby: nearby.some((span) => overlaps(span, lessonSpan(start, durationMin))),
  }));
  return { ...wholeList(starts), covered: true };
}
