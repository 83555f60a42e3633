import type { LocalDate } from '@dlt/domain/calendar';
import type { Transmission, Vehicle } from '@dlt/domain/contract/vehicles';
import { and, desc, eq, getTableColumns, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { epochMs } from '../../db/jsonStatement';
import { onlyRow } from '../../db/rows';
import { slots } from '../../db/schema/availability';
import { providers, vehicles, type ProviderRow } from '../../db/schema/providers';
import { ratings, type RatingRow } from '../../db/schema/trips';
import { inGoodStanding } from '../providers/standing';

/** An instructor's application must have the two details that a driver's lacks. */
export type InstructorRow = ProviderRow & {
  hourlyPrice: number;
  transmission: Transmission;
  vehicle: Vehicle;
};

/** The terms by which an instructor's starts are judged. */
export type Terms = Pick<
  ProviderRow,
  'userId' | 'breakMin' | 'noticeHours' | 'validThrough' | 'serviceArea'
>;

export interface Candidate
  extends Terms, Pick<InstructorRow, 'hourlyPrice' | 'ratingSum' | 'ratingCount'> {
  /** No lesson can start sooner. Null when no open slot is long enough for one. */
  openFrom: number | null;
}

export interface CandidateFilter {
  id?: string;
  except?: string;
  transmission?: Transmission;
  maxPrice?: number;
}

const isListed = (today: LocalDate): SQL | undefined =>
  and(eq(providers.kind, 'instructor'), inGoodStanding(today));

export async function selectInstructors(
  db: Db,
  today: LocalDate,
  ids: string[],
): Promise<InstructorRow[]> {
  const rows = await db
    .select({ ...getTableColumns(providers), vehicle: vehicles })
    .from(providers)
    .innerJoin(vehicles, eq(vehicles.providerId, providers.userId))
    .where(and(inArray(providers.userId, ids), isListed(today)));
  return rows as InstructorRow[];
}

/** Just enough of every matching instructor to rank them, at one index probe each. */
export async function selectCandidates(
  db: Db,
  { id, except, transmission, maxPrice }: CandidateFilter,
  when: { today: LocalDate; now: Date; from: Date; durationMin: number },
): Promise<Candidate[]> {
  const duration = sql`make_interval(mins => ${when.durationMin}::int)`;
  const earliest = sql`greatest(
    ${when.from.toISOString()}::timestamptz,
    ${when.now.toISOString()}::timestamptz + make_interval(hours => ${providers.noticeHours})
  )`;
  const openFrom = sql`
    select ${epochMs(sql`greatest(${slots.startsAt}, ${earliest})`)} from ${slots}
    where ${slots.instructorId} = ${providers.userId} and not ${slots.booked}
      and ${slots.endsAt} >= ${earliest} + ${duration}
      and ${slots.endsAt} >= ${slots.startsAt} + ${duration}
    order by ${slots.endsAt} limit 1`;

  // The driver decodes one JSON value far faster than thousands of rows.
  const candidates = sql<Candidate[]>`coalesce(json_agg(json_build_object(
    'userId', ${providers.userId},
    'breakMin', ${providers.breakMin},
    'noticeHours', ${providers.noticeHours},
    'validThrough', ${providers.validThrough},
    'serviceArea', ${providers.serviceArea},
    'hourlyPrice', ${providers.hourlyPrice},
    'ratingSum', ${providers.ratingSum},
    'ratingCount', ${providers.ratingCount},
    'openFrom', (${openFrom})
  )), '[]')`;

  const rows = await db
    .select({ candidates })
    .from(providers)
    .where(
      and(
        isListed(when.today),
        id ? eq(providers.userId, id) : undefined,
        except ? ne(providers.userId, except) : undefined,
        transmission && eq(providers.transmission, transmission),
        maxPrice === undefined ? undefined : lte(providers.hourlyPrice, maxPrice),
      ),
    );
  return onlyRow(rows).candidates;
}

export async function selectRecentRatings(
  db: Db,
  instructorId: string,
  limit: number,
): Promise<RatingRow[]> {
  return db
    .select()
    .from(ratings)
    .where(eq(ratings.toId, instructorId))
    .orderBy(desc(ratings.createdAt))
    .limit(limit);
}
