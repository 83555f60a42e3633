import type { LocalDate } from '@dlt/domain/calendar';
import type {
  loggedDecision,
  ProviderSearch,
  ProviderSummary,
  QueuedApplication,
  queuedApplication,
} from '@dlt/domain/contract/operator';
import { id, localDate, type Page, type Paging } from '@dlt/domain/contract/values';
import { renewalHorizon } from '@dlt/domain/expiry';
import { standingOf } from '@dlt/domain/verification';
import { and, desc, eq, getTableColumns, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../db/database';
import { users } from '../../../db/schema/accounts';
import { isOneOf } from '../../../db/schema/columns';
import {
  applications,
  comparable,
  decisionReasons,
  decisions,
  providers,
  vehicles,
} from '../../../db/schema/providers';
import { badCursor, pageOf } from '../../../http/paging';

const serialCursor = ({ serial }: { serial: number }): string => String(serial);

function serialIn(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

export async function selectQueue(
  db: Db,
  { cursor, limit }: Paging,
): Promise<Page<z.output<typeof queuedApplication>>> {
  const { serial, submittedAt, credentials, turnedDown, status } = applications;
  const rows = await db
    .select({
      serial,
      submittedAt,
      userId: providers.userId,
      kind: providers.kind,
      name: sql<string>`${credentials} ->> 'name'`,
      purpose: sql<QueuedApplication['purpose']>`case
        when ${turnedDown} is not null then 'mended'
        when ${providers.status} = 'verified' then 'renewal'
        else 'first' end`,
    })
    .from(applications)
    .innerJoin(providers, eq(providers.userId, applications.providerId))
    .where(and(isOneOf(status, ['pending']), cursor ? gt(serial, serialIn(cursor)) : undefined))
    .orderBy(serial)
    .limit(limit + 1);
  return pageOf(rows, limit, serialCursor);
}

function expiringAfter(cursor: string): SQL {
  const last = z.tuple([localDate, id]).safeParse(cursor.split('.')).data;
  if (!last) throw badCursor();
  return sql`(${providers.validThrough}, ${providers.userId}) > (${last[0]}::date, ${last[1]}::uuid)`;
}

const matching = (typed: string): SQL =>
  sql`strpos(${comparable(sql`(${providers.name} || '/' || ${vehicles.plate})`)}, ${comparable(typed)}) > 0`;

export async function selectProviders(
  db: Db,
  { q, show, cursor, limit }: ProviderSearch,
  today: LocalDate,
): Promise<Page<ProviderSummary>> {
  const { userId, name, kind, status, validThrough } = providers;
  const dueForRenewal = and(eq(status, 'verified'), lte(validThrough, renewalHorizon(today)));
  const rows = await db
    .select({
      userId,
      name,
      kind,
      status,
      validThrough,
      plate: vehicles.plate,
      application: { status: applications.status },
    })
    .from(providers)
    .innerJoin(vehicles, eq(vehicles.providerId, userId))
    .leftJoin(applications, eq(applications.providerId, userId))
    .where(
      and(
        show === 'expiring' ? dueForRenewal : undefined,
        q ? matching(q) : undefined,
        cursor ? expiringAfter(cursor) : undefined,
      ),
    )
    .orderBy(validThrough, userId)
    .limit(limit + 1);
  const summaries = rows.map((row) => ({ ...row, standing: standingOf(row, today) }));
  return pageOf(summaries, limit, (last) => `${last.validThrough}.${last.userId}`);
}

export async function selectDecisions(
  db: Db,
  { providerId, cursor, limit }: Paging & { providerId?: string },
): Promise<Page<z.output<typeof loggedDecision>>> {
  const rows = await db
    .select({
      ...getTableColumns(decisions),
      providerName: providers.name,
      operatorName: users.name,
      reason: decisionReasons.reason,
    })
    .from(decisions)
    .leftJoin(providers, eq(providers.userId, decisions.providerId))
    .leftJoin(users, eq(users.id, decisions.operatorId))
    .leftJoin(decisionReasons, eq(decisionReasons.decisionId, decisions.id))
    .where(
      and(
        providerId ? eq(decisions.providerId, providerId) : undefined,
        cursor ? lt(decisions.serial, serialIn(cursor)) : undefined,
      ),
    )
    .orderBy(desc(decisions.serial))
    .limit(limit + 1);
  return pageOf(rows, limit, serialCursor);
}
