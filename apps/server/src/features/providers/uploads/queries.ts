import { and, desc, eq, exists, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../db/database';
import { onlyRow } from '../../../db/rows';
import { providers, uploads } from '../../../db/schema/providers';
import { trips } from '../../../db/schema/trips';
import type { Actor } from '../../../http/gate';

export async function insertUpload(
  db: Db,
  upload: typeof uploads.$inferInsert,
): Promise<{ id: string }> {
  return onlyRow(await db.insert(uploads).values(upload).returning({ id: uploads.id }));
}

export async function deleteUnusedBeyond(db: Db, ownerId: string, newest: number): Promise<void> {
  const surplus = db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.ownerId, ownerId), isNotNull(uploads.unusedSince)))
    .orderBy(desc(uploads.serial))
    .offset(newest);
  await db.delete(uploads).where(inArray(uploads.id, surplus));
}

/** The lock keeps the purge away from a photo that is about to be used. */
export async function lockUploadIds(db: Db, ownerId: string): Promise<string[]> {
  const rows = await db
    .select({ id: uploads.id })
    .from(uploads)
    .where(eq(uploads.ownerId, ownerId))
    .for('update');
  return rows.map(({ id }) => id);
}

export async function markInUse(db: Db, ownerId: string, ids: string[], now: Date): Promise<void> {
  await db
    .update(uploads)
    .set({
      unusedSince: sql`case when ${inArray(uploads.id, ids)} then null
        else coalesce(${uploads.unusedSince}, ${now.toISOString()}) end`,
    })
    .where(eq(uploads.ownerId, ownerId));
}

/**
 * A verified portrait or car photo, unless the same picture serves as a document. After a
 * withdrawal it stays visible to the provider's own customers, whose trips still show it.
 */
function shownToCustomer(db: Db, customerId: string): SQL | undefined {
  const { licencePhotoId, certificatePhotoId, insurancePhotoId } = providers;
  const tripsTogether = db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.customerId, customerId), eq(trips.providerId, providers.userId)));
  return and(
    or(eq(uploads.id, providers.portraitId), eq(uploads.id, providers.vehiclePhotoId)),
    ...[licencePhotoId, certificatePhotoId, insurancePhotoId].map(
      (document) => sql`${uploads.id} is distinct from ${document}`,
    ),
    or(eq(providers.status, 'verified'), exists(tripsTogether)),
  );
}

export async function selectVisiblePhoto(
  db: Db,
  viewer: Actor,
  id: string,
): Promise<{ jpeg: Buffer; forCustomers: boolean } | undefined> {
  const forCustomers = sql<boolean>`${shownToCustomer(db, viewer.id)} is true`;
  const allowed = viewer.operator ? undefined : or(eq(uploads.ownerId, viewer.id), forCustomers);
  const [photo] = await db
    .select({ jpeg: uploads.jpeg, forCustomers })
    .from(uploads)
    .leftJoin(providers, eq(providers.userId, uploads.ownerId))
    .where(and(eq(uploads.id, id), allowed));
  return photo;
}
