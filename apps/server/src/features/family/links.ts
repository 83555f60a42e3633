import { ACTIVE, UNFINISHED } from '@dlt/domain/statuses';
import type { LinkRow } from '../../db/schema/family';
import type { TripRow } from '../../db/schema/trips';
import type { Actor } from '../../http/gate';
import { found, notFound } from '../../http/refusal';
import { transaction, wakeAfterCommit, type Context, type Tx } from '../../runtime/context';
import { phoneDigestOf } from '../accounts/phone';
import { notify } from '../notifications/notify';
import { lockTripOf } from '../trips/queries';
import { tripShared } from './notices';
import { lockLink, selectLinksOf, selectNamedLink, updateLink } from './queries';
import { notYetAccepted, tripIsOver } from './refusals';
import { linkView, type LinkView } from './view';

type Sharing = Pick<LinkRow, 'sharing' | 'sharedTripId'>;

export async function linksOf(ctx: Context, actor: Actor): Promise<LinkView[]> {
  const addressee = await phoneDigestOf(ctx, actor.id);
  const links = await selectLinksOf(ctx.db, { userId: actor.id, addressee }, ctx.clock.now());
  return links.map((link) => linkView(actor, link));
}

/** A link shared for one trip is on while that trip is active, and forgets it once it is over. */
export const sharingFor = ({ id, status }: TripRow): Sharing => ({
  sharing: ACTIVE.includes(status),
  sharedTripId: UNFINISHED.includes(status) ? id : null,
});

export async function switchSharing(tx: Tx, link: LinkRow, next: Sharing): Promise<void> {
  const sharingSince = next.sharing ? (link.sharingSince ?? tx.clock.now()) : null;
  await updateLink(tx.db, link.id, { ...next, sharingSince });
  wakeAfterCommit(tx, `family-link:${link.id}`);
}

async function lockOwnLink(tx: Tx, actor: Actor, id: string): Promise<LinkRow> {
  const link = found(await lockLink(tx.db, id));
  if (link.ownerId !== actor.id || link.status === 'revoked') throw notFound();
  if (link.status === 'invited') throw notYetAccepted();
  return link;
}

async function shareTrip(tx: Tx, actor: Actor, id: string, tripId: string): Promise<void> {
  const trip = await lockTripOf(tx.db, actor.id, tripId);
  if (trip?.customerId !== actor.id) throw notFound();
  if (!UNFINISHED.includes(trip.status)) throw tripIsOver();
  const link = await lockOwnLink(tx, actor, id);
  // A link that is always on must not pause itself when this trip ends.
  if (link.sharing && !link.sharedTripId) return;

  const next = sharingFor(trip);
  await switchSharing(tx, link, next);
  if (next.sharing && !link.sharing) {
    await notify(tx, link.viewerId, tripShared(await selectNamedLink(tx.db, id), trip));
  }
}

export function setSharing(
  ctx: Context,
  actor: Actor,
  id: string,
  { sharing, tripId }: { sharing: boolean; tripId?: string },
): Promise<LinkView> {
  return transaction(ctx, async (tx) => {
    if (sharing && tripId) await shareTrip(tx, actor, id, tripId);
    else await switchSharing(tx, await lockOwnLink(tx, actor, id), { sharing, sharedTripId: null });
    return linkView(actor, await selectNamedLink(tx.db, id));
  });
}

export async function revoke(tx: Tx, id: string): Promise<void> {
  await updateLink(tx.db, id, {
    status: 'revoked',
    endsAt: tx.clock.now(),
    sharing: false,
    sharingSince: null,
    sharedTripId: null,
    code: null,
  });
  wakeAfterCommit(tx, `family-link:${id}`);
}

/** The owner revokes a link, or its viewer leaves it. */
export function endLink(ctx: Context, actor: Actor, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { ownerId, viewerId, status } = found(await lockLink(tx.db, id));
    if (actor.id !== ownerId && actor.id !== viewerId) throw notFound();
    if (status !== 'revoked') await revoke(tx, id);
  });
}
