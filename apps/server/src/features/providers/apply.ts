import type { ApplicationForm, Credentials } from '@dlt/domain/contract/providers';
import { firstLapsed } from '@dlt/domain/expiry';
import { areSame, credentialsFrom } from '@dlt/domain/verification';
import { lockUser } from '../../db/locks';
import type { ApplicationRow } from '../../db/schema/providers';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { selectUser } from '../accounts/queries';
import { notify } from '../notifications/notify';
import { appliedNotice } from './notices';
import { myProfile, requirePayablePrices, type Profile } from './profile';
import {
  deleteApplication,
  lockProvider,
  selectReviewers,
  updateProvider,
  upsertApplication,
  upsertCredentials,
  type ProviderRecord,
} from './queries';
import { alreadyExpired, oneRoleOnly } from './refusals';
import { wasEverVerified } from './standing';
import { requireOwnPhotos, retainPhotosInUse } from './uploads/service';

/** Whether this only says again what already waits, or is already in force. */
function isRepeat(provider: ProviderRecord, sent: Credentials): boolean {
  const { application } = provider;
  if (!application) return areSame(provider, sent);
  return application.status === 'pending' && areSame(application.credentials, sent);
}

/** A correction keeps its place in the queue. Anything else joins the end, and operators are told. */
async function enqueue(
  tx: Tx,
  providerId: string,
  credentials: Credentials,
  earlier?: ApplicationRow | null,
): Promise<void> {
  const { db, clock } = tx;
  if (earlier?.status === 'pending') return upsertApplication(db, { ...earlier, credentials });
  await deleteApplication(db, providerId);
  await upsertApplication(db, {
    providerId,
    credentials,
    status: 'pending',
    submittedAt: clock.now(),
    turnedDown: earlier?.credentials,
  });
  for (const { id } of await selectReviewers(db, providerId))
    await notify(tx, id, appliedNotice(providerId, credentials.name));
}

/** Takes a first application, a mended one or a renewal. What was verified stays as it is. */
export function apply(
  ctx: Context,
  actor: Pick<Actor, 'id'>,
  form: ApplicationForm,
): Promise<Profile> {
  const price = form.kind === 'instructor' ? { hourlyPrice: form.hourlyPrice } : undefined;
  if (price) requirePayablePrices(ctx.region, price);

  return transaction(ctx, async (tx) => {
    const { db } = tx;
    await lockUser(db, actor.id);
    const provider = await lockProvider(db, actor.id);
    const established = provider && wasEverVerified(provider);
    if (established && provider.kind !== form.kind) throw oneRoleOnly();

    const sent = credentialsFrom(form, found(await selectUser(db, actor.id)).name);
    const lapsed = firstLapsed(sent, todayIn(tx));
    if (lapsed) throw alreadyExpired(tx.region, lapsed);
    await requireOwnPhotos(db, actor.id, sent.photos);

    const verified = provider?.status === 'verified';
    if (!established) await upsertCredentials(db, { userId: actor.id, kind: form.kind }, sent);
    await updateProvider(db, actor.id, {
      hourlyPrice: price?.hourlyPrice ?? null,
      status: verified ? 'verified' : 'pending',
      version: provider && !isRepeat(provider, sent) ? provider.version + 1 : undefined,
    });
    if (verified && areSame(provider, sent)) await deleteApplication(db, actor.id);
    else await enqueue(tx, actor.id, sent, provider?.application);

    await retainPhotosInUse(tx, actor.id);
    return myProfile(tx, actor);
  });
}
