import { endOfDay } from '@dlt/domain/calendar';
import type { Decision, ReviewForm } from '@dlt/domain/contract/operator';
import { credentials } from '@dlt/domain/contract/providers';
import { firstLapsed } from '@dlt/domain/expiry';
import { needsReason, openDecisions } from '@dlt/domain/verification';
import { lockUser } from '../../../db/locks';
import type { Actor } from '../../../http/gate';
import { found } from '../../../http/refusal';
import { transaction, type Context, type Tx } from '../../../runtime/context';
import { todayIn } from '../../../runtime/today';
import { notify, type Notice } from '../../notifications/notify';
import { presenceChanged } from '../../rides/presence';
import { cancelFutureLessons } from '../../trips/cancelFuture';
import { lockFutureLessons } from '../../trips/queries';
import { nextExpiryCheck } from '../expiry';
import { rejectedNotice, verifiedNotice, withdrawnNotice } from '../notices';
import {
  deleteApplication,
  lockProvider,
  updateProvider,
  upsertApplication,
  upsertCredentials,
  type ProviderRecord,
} from '../queries';
import {
  alreadyExpired,
  applicationChanged,
  nothingToWithdraw,
  nothingWaiting,
  ownApplication,
  reasonMissing,
} from '../refusals';
import { retainPhotosInUse } from '../uploads/service';
import { fileOn, type ReviewFile } from './file';
import { insertDecision } from './queries';

/** Carries a decision out, and returns what to tell the provider. */
type Outcome = (tx: Tx, provider: ProviderRecord, reason: string) => Promise<Notice>;

const verify: Outcome = async (tx, provider) => {
  const sent = found(provider.application).credentials;
  const lapsed = firstLapsed(sent, todayIn(tx));
  if (lapsed) throw alreadyExpired(tx.region, lapsed);

  await upsertCredentials(tx.db, provider, sent);
  await deleteApplication(tx.db, provider.userId);
  await retainPhotosInUse(tx, provider.userId);
  const { validThrough } = await updateProvider(tx.db, provider.userId, {
    status: 'verified',
    verifiedAt: tx.clock.now(),
    expiryCheckAt: nextExpiryCheck(tx, sent),
  });
  // A change, such as a new car's insurance, can end sooner than what it replaces.
  const lapsesAt = endOfDay(validThrough, tx.region.timeZone);
  await cancelFutureLessons(tx, provider.userId, 'verification_withdrawn', lapsesAt);
  return verifiedNotice(tx.region, validThrough);
};

const reject: Outcome = async ({ db }, { userId, status, application }, reason) => {
  await upsertApplication(db, { ...found(application), status: 'rejected', reason });
  // Rejecting a renewal leaves the verification that it would have replaced.
  if (status === 'pending') await updateProvider(db, userId, { status: 'rejected' });
  return rejectedNotice(reason);
};

const withdraw: Outcome = async (tx, provider, reason) => {
  await updateProvider(tx.db, provider.userId, { status: 'rejected' });
  await upsertApplication(tx.db, {
    providerId: provider.userId,
    credentials: provider.application?.credentials ?? credentials.parse(provider),
    submittedAt: tx.clock.now(),
    status: 'withdrawn',
    reason,
  });
  await presenceChanged(tx, provider.userId, false);
  await cancelFutureLessons(tx, provider.userId, 'verification_withdrawn');
  return withdrawnNotice(reason);
};

const OUTCOMES: Record<Decision, Outcome> = {
  verified: verify,
  rejected: reject,
  withdrawn: withdraw,
};

export function decide(
  ctx: Context,
  operator: Pick<Actor, 'id'>,
  providerId: string,
  { decision, reason = '', version }: ReviewForm,
): Promise<ReviewFile> {
  if (providerId === operator.id) throw ownApplication();
  if (needsReason(decision) && !reason) throw reasonMissing();

  return transaction(ctx, async (tx) => {
    // Every transaction locks trips before their provider, which rules out deadlocks.
    await lockFutureLessons(tx.db, providerId);
    await lockUser(tx.db, providerId);
    const provider = found(await lockProvider(tx.db, providerId));
    if (version !== undefined && version !== provider.version) throw applicationChanged();
    if (!openDecisions(provider).includes(decision)) {
      throw decision === 'withdrawn' ? nothingToWithdraw() : nothingWaiting();
    }

    await notify(tx, providerId, await OUTCOMES[decision](tx, provider, reason));
    await insertDecision(tx.db, {
      providerId,
      operatorId: operator.id,
      kind: provider.kind,
      version: provider.version,
      decision,
      reason,
      decidedAt: tx.clock.now(),
    });
    return fileOn(tx, providerId);
  });
}
