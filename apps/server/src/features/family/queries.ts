import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { familyLinks, invitationTries, type LinkRow } from '../../db/schema/family';

export type NamedLink = LinkRow & { ownerName: string; viewerName: string | null };

/** Anyone can invite any number, so the list needs a limit of its own. */
const MAX_LISTED = 200;

const PER_INVITEE = [invitationTries.linkId, invitationTries.userId];

const owners = alias(users, 'owners');
const viewers = alias(users, 'viewers');

const isAccepted = eq(familyLinks.status, 'accepted');
const isOpenAt = (now: Date): SQL | undefined =>
  and(eq(familyLinks.status, 'invited'), gt(familyLinks.endsAt, now));

async function selectNamed(db: Db, where: SQL | undefined): Promise<NamedLink[]> {
  return db
    .select({ ...getTableColumns(familyLinks), ownerName: owners.name, viewerName: viewers.name })
    .from(familyLinks)
    .innerJoin(owners, eq(owners.id, familyLinks.ownerId))
    .leftJoin(viewers, eq(viewers.id, familyLinks.viewerId))
    .where(where)
    .orderBy(desc(familyLinks.endsAt), owners.name, viewers.name, familyLinks.id)
    .limit(MAX_LISTED);
}

export async function selectNamedLink(db: Db, id: string): Promise<NamedLink> {
  return onlyRow(await selectNamed(db, eq(familyLinks.id, id)));
}

/** Accepted links first, then open invitations from this person or to their number. */
export function selectLinksOf(
  db: Db,
  { userId, addressee }: { userId: string; addressee: string },
  now: Date,
): Promise<NamedLink[]> {
  const owned = eq(familyLinks.ownerId, userId);
  const dismissed = db
    .select({ id: invitationTries.linkId })
    .from(invitationTries)
    .where(and(eq(invitationTries.userId, userId), isNotNull(invitationTries.dismissedAt)));
  const received = and(eq(familyLinks.addressee, addressee), notInArray(familyLinks.id, dismissed));
  return selectNamed(
    db,
    or(
      and(isAccepted, or(owned, eq(familyLinks.viewerId, userId))),
      and(isOpenAt(now), or(owned, received)),
    ),
  );
}

export function selectOwnedLinks(db: Db, ownerId: string, now: Date): Promise<NamedLink[]> {
  return selectNamed(db, and(eq(familyLinks.ownerId, ownerId), or(isAccepted, isOpenAt(now))));
}

export async function lockAcceptedLinks(
  db: Db,
  ownerId: string,
): Promise<(LinkRow & { ownerName: string })[]> {
  return db
    .select({ ...getTableColumns(familyLinks), ownerName: users.name })
    .from(familyLinks)
    .innerJoin(users, eq(users.id, familyLinks.ownerId))
    .where(and(eq(familyLinks.ownerId, ownerId), isAccepted))
    .orderBy(familyLinks.id)
    .for('no key update', { of: familyLinks });
}

export async function lockLink(db: Db, id: string): Promise<LinkRow | undefined> {
  const [link] = await db
    .select()
    .from(familyLinks)
    .where(eq(familyLinks.id, id))
    .for('no key update');
  return link;
}

export async function insertLink(db: Db, link: typeof familyLinks.$inferInsert): Promise<LinkRow> {
  return onlyRow(await db.insert(familyLinks).values(link).returning());
}

export async function updateLink(db: Db, id: string, changes: Partial<LinkRow>): Promise<void> {
  await db.update(familyLinks).set(changes).where(eq(familyLinks.id, id));
}

export async function selectWrongTries(db: Db, linkId: string, userId: string): Promise<number> {
  const [tries] = await db
    .select()
    .from(invitationTries)
    .where(and(eq(invitationTries.linkId, linkId), eq(invitationTries.userId, userId)));
  return tries?.wrongTries ?? 0;
}

export async function countWrongTry(db: Db, link: LinkRow, userId: string): Promise<void> {
  await updateLink(db, link.id, { wrongTries: link.wrongTries + 1 });
  await db
    .insert(invitationTries)
    .values({ linkId: link.id, userId, wrongTries: 1 })
    .onConflictDoUpdate({
      target: PER_INVITEE,
      set: { wrongTries: sql`${invitationTries.wrongTries} + 1` },
    });
}

export async function markDismissed(
  db: Db,
  invitee: { linkId: string; userId: string },
  dismissedAt: Date,
): Promise<void> {
  await db
    .insert(invitationTries)
    .values({ ...invitee, wrongTries: 0, dismissedAt })
    .onConflictDoUpdate({ target: PER_INVITEE, set: { dismissedAt } });
}
