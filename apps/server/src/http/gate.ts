import { hash } from 'node:crypto';
import type { Access } from '@dlt/domain/contract/endpoint';
import type { ProviderKind } from '@dlt/domain/contract/providers';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { accounts, sessions, users } from '../db/schema/accounts';
import { providers } from '../db/schema/providers';
import type { Context } from '../runtime/context';
import { profileMissing, signedOut, wrongRole } from './refusal';

/** The person behind a request. */
export interface Actor {
  id: string;
  operator: boolean;
  hasProfile: boolean;
  providerKind: ProviderKind | null;
}

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export function tokenHashOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return hashToken(token);
}

const ADMITS: Record<Exclude<Access, 'public'>, (actor: Actor) => boolean> = {
  session: () => true,
  user: (actor) => actor.hasProfile,
  provider: (actor) => actor.providerKind !== null,
  instructor: (actor) => actor.providerKind === 'instructor',
  driver: (actor) => actor.providerKind === 'driver',
  operator: (actor) => actor.operator,
};

export async function admit(
  { db }: Context,
  tokenHash: string,
  access: keyof typeof ADMITS,
): Promise<Actor> {
  const [actor] = await db
    .select({
      id: accounts.id,
      operator: accounts.operator,
      hasProfile: sql<boolean>`${users.id} is not null`,
      providerKind: providers.kind,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.id, accounts.id))
    .leftJoin(providers, eq(providers.userId, accounts.id))
    .where(eq(sessions.tokenHash, tokenHash));
  if (!actor) throw signedOut();
  if (!ADMITS[access](actor)) throw access === 'user' ? profileMissing() : wrongRole();
  return actor;
}
