import { PHOTOS, type Credentials } from '@dlt/domain/contract/providers';
import { DAY } from '@dlt/domain/time';
import type { Db } from '../../../db/database';
import { lockUser } from '../../../db/locks';
import { uploads } from '../../../db/schema/providers';
import type { Actor } from '../../../http/gate';
import { transaction, type Context, type Tx } from '../../../runtime/context';
import { purgeAfter } from '../../../runtime/deadlines';
import { selectProvider } from '../queries';
import { deleteUnusedBeyond, insertUpload, lockUploadIds, markInUse } from './queries';
import { photoMissing } from './refusals';

const MAX_UNUSED = 20;

/** A week is long enough to come back to a draft. */
export const purgeUnusedUploads = purgeAfter(uploads.unusedSince, 7 * DAY);

/** The oldest unused photo makes way, so that retaking one never locks anybody out. */
export function storePhoto(
  ctx: Context,
  actor: Pick<Actor, 'id'>,
  jpeg: Buffer,
): Promise<{ id: string }> {
  return transaction(ctx, async ({ db, clock }) => {
    await lockUser(db, actor.id);
    await deleteUnusedBeyond(db, actor.id, MAX_UNUSED - 1);
    return insertUpload(db, { ownerId: actor.id, jpeg, unusedSince: clock.now() });
  });
}

export async function requireOwnPhotos(
  db: Db,
  ownerId: string,
  photos: Credentials['photos'],
): Promise<void> {
  const owned = await lockUploadIds(db, ownerId);
  for (const kind of PHOTOS) {
    const id = photos[kind];
    if (id && !owned.includes(id)) throw photoMissing(kind);
  }
}

/** Keeps the photos that are in force or that a review needs, and leaves the rest to the purge. */
export async function retainPhotosInUse({ db, clock }: Tx, ownerId: string): Promise<void> {
  const provider = await selectProvider(db, ownerId);
  const ids = [provider, provider?.application?.credentials, provider?.application?.turnedDown]
    .flatMap((version) => (version ? Object.values(version.photos) : []))
    .filter((id) => id !== null);
  await markInUse(db, ownerId, ids, clock.now());
}
