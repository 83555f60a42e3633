import { and, eq, isNotNull, not } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { positions, waits, type PositionRow } from '../../db/schema/tracking';
import { trips } from '../../db/schema/trips';

export async function selectPosition(db: Db, userId: string): Promise<PositionRow | undefined> {
  const [position] = await db.select().from(positions).where(eq(positions.userId, userId));
  return position;
}

export async function updateCustomerVisible(
  db: Db,
  tripId: string,
  customerId: string,
  customerVisible: boolean,
): Promise<{ visible: boolean } | undefined> {
  const [updated] = await db
    .update(trips)
    .set({ customerVisible })
    .where(and(eq(trips.id, tripId), eq(trips.customerId, customerId)))
    .returning({ visible: trips.customerVisible });
  return updated;
}

export async function restartWait(db: Db, tripId: string, lateAt: Date | null): Promise<void> {
  const untold = { toldNear: false, lateAt };
  await db
    .insert(waits)
    .values({ tripId, ...untold })
    .onConflictDoUpdate({ target: waits.tripId, set: untold });
}

export async function deleteWait(db: Db, tripId: string): Promise<void> {
  await db.delete(waits).where(eq(waits.tripId, tripId));
}

const NEWS = {
  near: { untold: not(waits.toldNear), told: { toldNear: true } },
  late: { untold: isNotNull(waits.lateAt), told: { lateAt: null } },
};
export type News = keyof typeof NEWS;

/** True for the one caller who gets to tell this news. */
export async function claimNews(db: Db, tripId: string, news: News): Promise<boolean> {
  const claimed = await db
    .update(waits)
    .set(NEWS[news].told)
    .where(and(eq(waits.tripId, tripId), NEWS[news].untold))
    .returning();
  return claimed.length > 0;
}
