import type { Access } from '@dlt/domain/contract/endpoint';
import type { ProviderKind } from '@dlt/domain/contract/providers';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { batched } from '../db/batched';
import type { Db } from '../db/database';
import { jsonStatement } from '../db/jsonStatement';
import { accounts, sessions, users } from '../db/schema/accounts';
import { providers } from '../db/schema/providers';
import type { Context } from '../runtime/context';
import { hashToken } from '../runtime/secrets';
import { profileMissing, signedOut, wrongRole } from './refusal';

/** The person behind a request. */
export interface Actor {
  id: string;
  operator: boolean;
  hasProfile: boolean;
  providerKind: ProviderKind | null;
}

export function tokenHashOf(request: FastifyRequest): string | undefined {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token && hashToken(token);
}

// The limit keeps this an index lookup for each token, whatever size the planner takes the batch for.
const selectActors = jsonStatement<string, Actor & { tokenHash: string }>(
  'actors',
  (tokenHashes) => sql`
    select given as "tokenHash", actor.*
    from json_array_elements_text(${tokenHashes}) given, lateral (
      select ${accounts.id}, ${accounts.operator}, ${users.id} is not null as "hasProfile",
        ${providers.kind} as "providerKind"
      from ${sessions}
      join ${accounts} on ${accounts.id} = ${sessions.accountId}
      left join ${users} on ${users.id} = ${accounts.id}
      left join ${providers} on ${providers.userId} = ${accounts.id}
      where ${sessions.tokenHash} = given
      limit 1
    ) actor`,
);

export const findActor = batched(async (db: Db, tokenHashes: string[]) => {
  const rows = await selectActors(db, tokenHashes);
  const actors = new Map<string, Actor>(rows.map(({ tokenHash, ...actor }) => [tokenHash, actor]));
  return tokenHashes.map((tokenHash) => actors.get(tokenHash));
});

type Restricted = Exclude<Access, 'public'>;

const ADMITS: Record<Restricted, (actor: Actor) => boolean> = {
  session: () => true,
  user: (actor) => actor.hasProfile,
  provider: (actor) => actor.providerKind !== null,
  instructor: (actor) => actor.providerKind === 'instructor',
  driver: (actor) => actor.providerKind === 'driver',
  operator: (actor) => actor.operator,
};

export function requireAccess(actor: Actor | undefined, access: Restricted): Actor {
  if (!actor) throw signedOut();
  if (!ADMITS[access](actor)) throw access === 'user' ? profileMissing() : wrongRole();
  return actor;
}

/** The gate again, for each read of a waiting poll, whose caller may have signed out meanwhile. */
export async function admit(
  { db }: Context,
  tokenHash: string,
  access: Restricted,
): Promise<Actor> {
  return requireAccess(await findActor(db, tokenHash), access);
}
