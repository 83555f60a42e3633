import type { Duplicate } from '@dlt/domain/contract/operator';
import type { Credentials } from '@dlt/domain/contract/providers';
import { and, eq, ne, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../../../db/database';
import { onlyRow } from '../../../db/rows';
import {
  comparable,
  decisionReasons,
  decisions,
  providers,
  vehicles,
} from '../../../db/schema/providers';

export async function selectDuplicates(
  db: Db,
  userId: string,
  { licenceNo, certificateNo, vehicle }: Credentials,
): Promise<Duplicate[]> {
  const holders = (field: Duplicate['field'], column: SQLWrapper, value: string | null) =>
    db
      .select({
        field: sql<typeof field>`${field}::text`,
        userId: providers.userId,
        name: providers.name,
      })
      .from(providers)
      .innerJoin(vehicles, eq(vehicles.providerId, providers.userId))
      .where(
        and(
          eq(comparable(column), comparable(value)),
          eq(providers.status, 'verified'),
          ne(providers.userId, userId),
        ),
      );
  return unionAll(
    holders('licenceNo', providers.licenceNo, licenceNo),
    holders('certificateNo', providers.certificateNo, certificateNo),
    holders('plate', vehicles.plate, vehicle.plate),
  );
}

export async function insertDecision(
  db: Db,
  { reason, ...decision }: typeof decisions.$inferInsert & { providerId: string; reason: string },
): Promise<void> {
  const { id } = onlyRow(await db.insert(decisions).values(decision).returning());
  if (!reason) return;
  await db
    .insert(decisionReasons)
    .values({ decisionId: id, providerId: decision.providerId, reason });
}
