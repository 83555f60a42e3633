import type { accountEndpoints, Preferences, profileForm } from '@dlt/domain/contract/accounts';
import type { Language } from '@dlt/domain/language';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { photoUrlOf } from '../providers/card';
import { selectProfile, selectUser, updateUser, upsertUser } from './queries';

type User = z.output<typeof accountEndpoints.getMe.reply>;

export async function profileOf({ db }: Context, actor: Actor): Promise<User> {
  const { user, account, provider } = found(await selectProfile(db, actor.id));
  const verified = provider?.status === 'verified' ? provider : null;
  return {
    id: user.id,
    authId: account.authId,
    name: user.name,
    phone: user.phone,
    photoUrl: verified && photoUrlOf(verified.portraitId),
    roles: verified ? ['customer', verified.kind] : ['customer'],
    providerKind: provider?.kind ?? null,
    operator: account.operator,
    createdAt: user.createdAt,
    // Deletion happens at once, so no profile is ever waiting for it.
    deletionRequestedAt: null,
  };
}

export async function saveProfile(
  ctx: Context,
  actor: Actor,
  form: z.output<typeof profileForm>,
  language: Language,
): Promise<User> {
  await upsertUser(ctx.db, { ...form, id: actor.id, language, createdAt: ctx.clock.now() });
  return profileOf(ctx, actor);
}

export async function preferencesOf({ db }: Context, actor: Actor): Promise<Preferences> {
  const { language, mutedTopics, pickupCode } = found(await selectUser(db, actor.id));
  return { language, mutedTopics, pickupCode };
}

export async function changePreferences(
  ctx: Context,
  actor: Actor,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  if (Object.keys(changes).length > 0) await updateUser(ctx.db, actor.id, changes);
  return preferencesOf(ctx, actor);
}
