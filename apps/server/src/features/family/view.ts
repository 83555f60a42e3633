import type { familyLink } from '@dlt/domain/contract/family';
import { isLocked } from '@dlt/domain/family';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import type { NamedLink } from './queries';

export type LinkView = z.output<typeof familyLink>;

export function linkView(actor: Actor, link: NamedLink): LinkView {
  const isOwner = link.ownerId === actor.id;
  const namesOwner = isOwner || link.status === 'accepted';
  const locked = isLocked(link);
  return {
    id: link.id,
    side: isOwner ? 'owner' : 'viewer',
    ownerId: namesOwner ? link.ownerId : null,
    ownerName: namesOwner ? link.ownerName : null,
    viewerId: link.viewerId,
    viewerName: link.viewerName,
    invitePhone: link.invitePhone,
    status: link.status,
    sharing: link.sharing,
    sharedTripId: isOwner || link.sharing ? link.sharedTripId : null,
    code: (isOwner && !locked && link.code) || undefined,
    locked,
    expiresAt: link.endsAt,
  };
}
