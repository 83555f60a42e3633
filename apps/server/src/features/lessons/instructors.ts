import { dateAt } from '@dlt/domain/calendar';
import type { instructorEndpoints } from '@dlt/domain/contract/instructors';
import { LESSON_DURATIONS } from '@dlt/domain/contract/lessons';
import { givenPoint } from '@dlt/domain/geo';
import { wholeDays } from '@dlt/domain/openTime';
import { routeOf } from '@dlt/domain/travel';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import { badCursor, pageOf } from '../../http/paging';
import type { Context } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { photoUrlOf, providerCardOf } from '../providers/card';
import { selectUnfinishedLessons } from './diaryQueries';
import {
  selectCandidates,
  selectInstructors,
  selectRecentRatings,
  type Candidate,
  type CandidateFilter,
  type InstructorRow,
} from './instructorQueries';
import { huntNextStarts, type Hunt } from './nextStarts';
import { listedInstructor, serves } from './readDiary';

type Endpoints = typeof instructorEndpoints;
type Search = z.output<Endpoints['listInstructors']['query']>;
type InstructorList = z.output<Endpoints['listInstructors']['reply']>;
type InstructorPage = z.output<Endpoints['getInstructor']['reply']>;

const [SHORTEST_LESSON_MIN] = LESSON_DURATIONS;
const RECENT_RATINGS = 10;

const stars = ({ ratingSum, ratingCount }: Candidate): number => ratingSum / (ratingCount || 1);

const ORDERS: Record<Search['sort'], (a: Hunt, b: Hunt) => number> = {
  soonest: (a, b) => a.from - b.from,
  price: (a, b) => a.instructor.hourlyPrice - b.instructor.hourlyPrice,
  rating: ({ instructor: a }, { instructor: b }) =>
    stars(b) - stars(a) || b.ratingCount - a.ratingCount,
};

const byId = (a: Hunt, b: Hunt): number => (a.instructor.userId < b.instructor.userId ? -1 : 1);

async function firstMatches(
  ctx: Context,
  actor: Actor,
  { lat, lon, date, sort, ...filter }: Omit<Search, 'limit'> & CandidateFilter,
  count: number,
): Promise<Hunt[]> {
  const now = ctx.clock.now();
  const wish = { ...routeOf(givenPoint(lat, lon)), durationMin: SHORTEST_LESSON_MIN };
  const day = date ? wholeDays(date, date, ctx.region.timeZone) : undefined;
  const candidates = await selectCandidates(ctx.db, filter, {
    today: todayIn(ctx),
    now,
    from: day ? new Date(day.start) : now,
    durationMin: wish.durationMin,
  });
  const covering = candidates.filter((candidate) => serves(ctx, candidate, wish.from));

  return huntNextStarts(ctx, covering, {
    wish,
    learner: { lessons: await selectUnfinishedLessons(ctx.db, actor.id) },
    until: day?.end ?? Infinity,
    count,
    rank: (hunts) =>
      hunts
        .filter(({ from }) => !day || from < day.end)
        .sort((a, b) => ORDERS[sort](a, b) || byId(a, b)),
  });
}

function cardOf(instructor: InstructorRow, hunt?: Hunt): InstructorList['items'][number] {
  const { vehicle, transmission, hourlyPrice, peakHourlyPrice } = instructor;
  return {
    ...providerCardOf(instructor, vehicle),
    transmission,
    hourlyPrice,
    peakHourlyPrice,
    nextStart: hunt && Number.isFinite(hunt.from) ? new Date(hunt.from) : null,
  };
}

export async function listInstructors(
  ctx: Context,
  actor: Actor,
  { cursor = '0', limit, ...search }: Search,
): Promise<InstructorList> {
  if (!/^\d{1,5}$/.test(cursor)) throw badCursor();
  const [skipped, end] = [Number(cursor), Number(cursor) + limit];
  const matches = await firstMatches(ctx, actor, { ...search, except: actor.id }, end + 1);
  const page = pageOf(matches.slice(skipped), limit, () => String(end));

  const ids = page.items.map(({ instructor }) => instructor.userId);
  const rows = await selectInstructors(ctx.db, todayIn(ctx), ids);
  const rowsById = new Map(rows.map((row) => [row.userId, row]));
  const items = page.items.flatMap((hunt) => {
    const row = rowsById.get(hunt.instructor.userId);
    return row ? cardOf(row, hunt) : [];
  });
  return { ...page, items };
}

export async function instructorPage(
  ctx: Context,
  actor: Actor,
  id: string,
  pickup: Pick<Search, 'lat' | 'lon'>,
): Promise<InstructorPage> {
  const instructor = await listedInstructor(ctx, id);
  const [hunt] = await firstMatches(ctx, actor, { ...pickup, id, sort: 'soonest' }, 1);
  const ratings = await selectRecentRatings(ctx.db, id, RECENT_RATINGS);
  return {
    ...cardOf(instructor, hunt),
    vehiclePhotoUrl: photoUrlOf(instructor.vehiclePhotoId),
    noticeHours: instructor.noticeHours,
    checks: (['certificate', 'licence', 'insurance'] as const).flatMap((document) => {
      const validThrough = instructor[`${document}Expires`];
      return validThrough ? { document, validThrough } : [];
    }),
    recentRatings: ratings.map((rating) => ({
      ...rating,
      date: dateAt(rating.createdAt, ctx.region.timeZone),
    })),
  };
}
