import type { Credentials, ProviderKind } from '@dlt/domain/contract/providers';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { accounts } from '../../db/schema/accounts';
import {
  applications,
  providers,
  vehicles,
  type ApplicationRow,
  type ProviderRow,
} from '../../db/schema/providers';

export interface ProviderRecord extends ProviderRow, Credentials {
  vehicle: typeof vehicles.$inferSelect;
  application: ApplicationRow | null;
}

export async function selectProvider(db: Db, userId: string): Promise<ProviderRecord | undefined> {
  const [provider] = await db
    .select({
      ...getTableColumns(providers),
      vehicle: vehicles,
      photos: {
        portrait: providers.portraitId,
        licence: providers.licencePhotoId,
        certificate: providers.certificatePhotoId,
        insurance: providers.insurancePhotoId,
        vehicle: providers.vehiclePhotoId,
      },
      application: applications,
    })
    .from(providers)
    .innerJoin(vehicles, eq(vehicles.providerId, providers.userId))
    .leftJoin(applications, eq(applications.providerId, providers.userId))
    .where(eq(providers.userId, userId));
  return provider;
}

/** Reads after locking, because a locking join can see the other tables as they were before it waited. */
export async function lockProvider(db: Db, userId: string): Promise<ProviderRecord | undefined> {
  await db
    .select({ userId: providers.userId })
    .from(providers)
    .where(eq(providers.userId, userId))
    .for('no key update');
  return selectProvider(db, userId);
}

/** Every operator but the applicant, who may not review their own file. */
export async function selectReviewers(db: Db, applicantId: string): Promise<{ id: string }[]> {
  return db
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.operator, true), ne(accounts.id, applicantId)));
}

export async function updateProvider(
  db: Db,
  userId: string,
  changes: Partial<typeof providers.$inferInsert>,
): Promise<ProviderRow> {
  return onlyRow(
    await db.update(providers).set(changes).where(eq(providers.userId, userId)).returning(),
  );
}

export async function upsertCredentials(
  db: Db,
  { userId, kind }: { userId: string; kind: ProviderKind },
  { vehicle, photos, ...typed }: Credentials,
): Promise<void> {
  const columns = {
    ...typed,
    kind,
    portraitId: photos.portrait,
    licencePhotoId: photos.licence,
    certificatePhotoId: photos.certificate,
    insurancePhotoId: photos.insurance,
    vehiclePhotoId: photos.vehicle,
  };
  await db
    .insert(providers)
    .values({ ...columns, userId, status: 'pending' })
    .onConflictDoUpdate({ target: providers.userId, set: columns });
  await db
    .insert(vehicles)
    .values({ ...vehicle, providerId: userId })
    .onConflictDoUpdate({ target: vehicles.providerId, set: vehicle });
}

export async function upsertApplication(
  db: Db,
  application: typeof applications.$inferInsert,
): Promise<void> {
  await db
    .insert(applications)
    .values(application)
    .onConflictDoUpdate({ target: applications.providerId, set: application });
}

export async function deleteApplication(db: Db, providerId: string): Promise<void> {
  await db.delete(applications).where(eq(applications.providerId, providerId));
}
