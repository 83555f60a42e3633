import type { SavedPickup } from '@dlt/domain/contract/pickups';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { savedPickups } from '../../db/schema/pickups';
import { trips, type TripRow } from '../../db/schema/trips';

type NewPickup = typeof savedPickups.$inferInsert;

export async function selectPickups(db: Db, userId: string): Promise<SavedPickup[]> {
  return db
    .select()
    .from(savedPickups)
    .where(eq(savedPickups.userId, userId))
    .orderBy(desc(savedPickups.isDefault), savedPickups.label);
}

export async function insertPickup(db: Db, pickup: NewPickup): Promise<SavedPickup> {
  return onlyRow(await db.insert(savedPickups).values(pickup).returning());
}

export async function updatePickup(
  db: Db,
  id: string,
  pickup: NewPickup,
): Promise<SavedPickup | undefined> {
  const [updated] = await db
    .update(savedPickups)
    .set(pickup)
    .where(and(eq(savedPickups.id, id), eq(savedPickups.userId, pickup.userId)))
    .returning();
  return updated;
}

export async function deletePickup(
  db: Db,
  id: string,
  userId: string,
): Promise<SavedPickup | undefined> {
  const [deleted] = await db
    .delete(savedPickups)
    .where(and(eq(savedPickups.id, id), eq(savedPickups.userId, userId)))
    .returning();
  return deleted;
}

export async function clearDefault(db: Db, userId: string): Promise<void> {
  await db.update(savedPickups).set({ isDefault: false }).where(eq(savedPickups.userId, userId));
}

export async function selectLatestStops(
  db: Db,
  customerId: string,
  limit: number,
): Promise<Pick<TripRow, 'pickup' | 'destination'>[]> {
  return db
    .select({ pickup: trips.pickup, destination: trips.destination })
    .from(trips)
    .where(eq(trips.customerId, customerId))
    .orderBy(desc(trips.startsAt))
    .limit(limit);
}
