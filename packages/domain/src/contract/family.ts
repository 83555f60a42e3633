import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { position } from './tracking';
import { providerCard, tripKind, tripStatus } from './trips';
import { byId, id, instant, listOf, phoneNumber, place, requiredText, waiting } from './values';

export const LINK_STATUSES = ['invited', 'accepted', 'revoked'] as const;

export const familyLink = z.object({
  id,
  /** The caller's side of this link. */
  side: z.enum(['owner', 'viewer']),
  // An invitation does not name its owner until it is accepted.
  ownerId: id.nullable(),
  ownerName: z.string().nullable(),
  viewerId: id.nullable(),
  viewerName: z.string().nullable(),
  invitePhone: z.string(),
  status: z.enum(LINK_STATUSES),
  sharing: z.boolean(),
  /** The trip for which a paused link is on. */
  sharedTripId: id.nullable(),
  /** Sent to the owner alone, while the invitation can be accepted. */
  code: z.string().optional(),
  /** The invitation has had all its wrong codes, so only a new one can be accepted. */
  locked: z.boolean(),
  expiresAt: instant.nullable(),
});
export type FamilyLink = z.input<typeof familyLink>;

const sharedTrip = z.object({
  id,
  kind: tripKind,
  status: tripStatus,
  pickup: place.nullable(),
  destination: place.nullable(),
  provider: providerCard.nullable(),
});

export const familyEndpoints = {
  listFamilyLinks: {
    method: 'GET',
    path: '/family-links',
    access: 'user',
    summary: 'Links that I own or view, and invitations to my number',
    reply: listOf(familyLink),
  },
  inviteFamily: {
    method: 'POST',
    path: '/family-links',
    access: 'user',
    status: 201,
    summary: 'Invite a phone number',
    body: z.object({ invitePhone: phoneNumber }),
    reply: familyLink,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/family-links/:id/accept',
    access: 'user',
    summary: 'Accept an invitation with its code',
    params: byId,
    body: z.object({ code: requiredText(20) }),
    reply: familyLink,
  },
  dismissInvitation: {
    method: 'POST',
    path: '/family-links/:id/dismiss',
    access: 'user',
    summary: 'Hide an invitation from my own list. Its owner is not told.',
    params: byId,
  },
  setSharing: {
    method: 'PATCH',
    path: '/family-links/:id',
    access: 'user',
    summary: 'Pause or resume sharing; with `tripId`, for that trip alone',
    params: byId,
    body: z.object({ sharing: z.boolean(), tripId: id.optional() }),
    reply: familyLink,
  },
  endFamilyLink: {
    method: 'DELETE',
    path: '/family-links/:id',
    access: 'user',
    summary: 'Revoke a link, or leave it',
    params: byId,
  },
  getFamilyLocation: {
    method: 'GET',
    path: '/family-links/:id/location',
    access: 'user',
    summary: "The owner's position and current trip",
    params: byId,
    query: waiting,
    reply: z.object({
      sharing: z.boolean(),
      position: position.extend({ source: z.enum(['phone', 'car']) }).nullable(),
      trip: sharedTrip.nullable(),
      cursor: z.string(),
    }),
  },
} as const satisfies Endpoints;
