import type { cashEntry } from '@dlt/domain/contract/cash';
import type { Paging } from '@dlt/domain/contract/values';
import { and, desc, eq, gte, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { trips } from '../../db/schema/trips';
import { following } from '../../http/paging';

export type Entry = z.output<typeof cashEntry>;

const completedBy = (db: Db, providerId: string, ...filters: (SQL | undefined)[]) =>
  db
    .select({
      tripId: trips.id,
      kind: trips.kind,
      startsAt: trips.startsAt,
      customerName: users.name,
      quote: trips.quote,
      cashDue: trips.cashDue,
      cashReceived: trips.cashReceived,
    })
    .from(trips)
    .leftJoin(users, eq(users.id, trips.customerId))
    .where(and(eq(trips.providerId, providerId), eq(trips.status, 'completed'), ...filters));

export async function selectCompleted(
  db: Db,
  providerId: string,
  { start, end }: { start?: Date; end?: Date },
): Promise<Entry[]> {
  return completedBy(
    db,
    providerId,
    start && gte(trips.startsAt, start),
    end && lt(trips.startsAt, end),
  ).orderBy(trips.startsAt, trips.id);
}

export async function selectUnsettled(
  db: Db,
  providerId: string,
  { cursor, limit }: Paging,
): Promise<Entry[]> {
  return completedBy(
    db,
    providerId,
    or(isNull(trips.cashReceived), lt(trips.cashReceived, trips.cashDue)),
    following(cursor, 'desc', trips.startsAt, trips.id),
  )
    .orderBy(desc(trips.startsAt), desc(trips.id))
    .limit(limit + 1);
}
