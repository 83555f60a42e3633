import {
  codeTriesLeft,
  INVITATION_CODE_DIGITS,
  INVITATION_LIFETIME,
  readCode,
} from '@dlt/domain/family';
import { plus } from '@dlt/domain/time';
import { explaining } from '../../db/constraints';
import { lockUser } from '../../db/locks';
import type { LinkRow } from '../../db/schema/family';
import type { Actor } from '../../http/gate';
import { found, notFound, Refusal } from '../../http/refusal';
import { transaction, type Context, type Tx } from '../../runtime/context';
import { newCode } from '../../runtime/secrets';
import { phoneDigest, phoneDigestOf } from '../accounts/phone';
import { notify } from '../notifications/notify';
import { revoke } from './links';
import { invitationAccepted } from './notices';
import {
  countWrongTry,
  insertLink,
  lockLink,
  markDismissed,
  selectNamedLink,
  selectOwnedLinks,
  selectWrongTries,
  updateLink,
  type NamedLink,
} from './queries';
import { alreadyLinked, outOfTries, tooManyLinks, wrongCode } from './refusals';
import { linkView, type LinkView } from './view';

const MAX_LINKS = 20;

/** Never looks the number up, so nothing can tell whether it is registered. */
export function invite(ctx: Context, actor: Actor, invitePhone: string): Promise<LinkView> {
  const addressee = phoneDigest(invitePhone, ctx.region.country);
  return transaction(ctx, async (tx) => {
    await lockUser(tx.db, actor.id);
    const owned = await selectOwnedLinks(tx.db, actor.id, tx.clock.now());
    const replaced = owned.find((link) => link.addressee === addressee);
    if (replaced) await revoke(tx, replaced.id);
    else if (owned.length >= MAX_LINKS) throw tooManyLinks(MAX_LINKS);

    const { id } = await insertLink(tx.db, {
      ownerId: actor.id,
      invitePhone,
      addressee,
      status: 'invited',
      code: newCode(INVITATION_CODE_DIGITS),
      endsAt: plus(tx.clock.now(), INVITATION_LIFETIME),
    });
    return linkView(actor, await selectNamedLink(tx.db, id));
  });
}

async function isOpenTo(tx: Tx, actor: Actor, link: LinkRow): Promise<boolean> {
  const isOpen = link.status === 'invited' && link.endsAt !== null && link.endsAt > tx.clock.now();
  return (
    isOpen && link.ownerId !== actor.id && link.addressee === (await phoneDigestOf(tx, actor.id))
  );
}

async function admitViewer(tx: Tx, actor: Actor, id: string): Promise<NamedLink> {
  await updateLink(tx.db, id, {
    status: 'accepted',
    viewerId: actor.id,
    sharing: true,
    sharingSince: tx.clock.now(),
    addressee: null,
    code: null,
    endsAt: null,
  }).catch(explaining({ one_link_per_pair: alreadyLinked }));
  const link = await selectNamedLink(tx.db, id);
  await notify(tx, link.ownerId, invitationAccepted(link));
  return link;
}

export async function accept(
  ctx: Context,
  actor: Actor,
  id: string,
  typedCode: string,
): Promise<LinkView> {
  const outcome = await transaction(ctx, async (tx) => {
    const link = found(await lockLink(tx.db, id));
    if (link.status === 'accepted' && link.viewerId === actor.id) return selectNamedLink(tx.db, id);
    if (!(await isOpenTo(tx, actor, link))) throw notFound();

    const triesLeft = codeTriesLeft({
      byThisAccount: await selectWrongTries(tx.db, id, actor.id),
      inAll: link.wrongTries,
    });
    if (triesLeft === 0) throw outOfTries();
    if (readCode(typedCode) === link.code) return admitViewer(tx, actor, id);

    await countWrongTry(tx.db, link, actor.id);
    // Returned, because throwing it here would roll the count back.
    return wrongCode(triesLeft - 1);
  });
  if (outcome instanceof Refusal) throw outcome;
  return linkView(actor, outcome);
}

/** For this account alone: another may have the same number, and the owner must learn nothing. */
export function dismiss(ctx: Context, actor: Actor, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (!(await isOpenTo(tx, actor, found(await lockLink(tx.db, id))))) throw notFound();
    await markDismissed(tx.db, { linkId: id, userId: actor.id }, tx.clock.now());
  });
}
