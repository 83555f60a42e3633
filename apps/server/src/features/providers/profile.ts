import type { providerProfile, ProviderTerms } from '@dlt/domain/contract/providers';
import { firstLapsed } from '@dlt/domain/expiry';
import { roundMoney } from '@dlt/domain/money';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import { found, wrongRole } from '../../http/refusal';
import type { Region } from '../../region/region';
import { transaction, type Context } from '../../runtime/context';
import { todayIn } from '../../runtime/today';
import { serviceAreaChanged } from '../availability/leaveReminders';
import { presenceChanged } from '../rides/presence';
import { ratingAvgOf } from './card';
import { lockProvider, selectProvider, updateProvider, type ProviderRecord } from './queries';
import { cannotWorkLapsed, notVerified, unpayablePrice } from './refusals';

export type Profile = z.output<typeof providerProfile>;

export function providerProfileOf(provider: ProviderRecord): Profile {
  return {
    ...provider,
    ratingAvg: ratingAvgOf(provider),
    validThrough: provider.status === 'verified' ? provider.validThrough : null,
  };
}

export async function myProfile({ db }: Context, actor: Pick<Actor, 'id'>): Promise<Profile> {
  return providerProfileOf(found(await selectProvider(db, actor.id)));
}

export function requirePayablePrices({ currency }: Region, terms: Partial<ProviderTerms>): void {
  for (const field of ['hourlyPrice', 'peakHourlyPrice'] as const) {
    const price = terms[field];
    if (price && price !== roundMoney(price, currency)) throw unpayablePrice(field);
  }
}

function requireGoodStanding(ctx: Context, provider: ProviderRecord): void {
  if (provider.status !== 'verified') throw notVerified();
  const lapsed = firstLapsed(provider, todayIn(ctx));
  if (lapsed) throw cannotWorkLapsed(ctx.region, lapsed);
}

export function changeTerms(
  ctx: Context,
  actor: Actor,
  terms: Partial<ProviderTerms>,
): Promise<Profile> {
  const { online, ...lessonTerms } = terms;
  if (Object.keys(terms).length === 0) return myProfile(ctx, actor);
  if (actor.providerKind === 'driver' && Object.keys(lessonTerms).length > 0) throw wrongRole();
  requirePayablePrices(ctx.region, terms);

  return transaction(ctx, async (tx) => {
    const provider = found(await lockProvider(tx.db, actor.id));
    if (online) requireGoodStanding(tx, provider);
    await updateProvider(tx.db, actor.id, terms);
    if (online !== undefined && online !== provider.online)
      await presenceChanged(tx, actor.id, online);
    if (terms.serviceArea !== undefined) await serviceAreaChanged(tx, actor.id);
    return myProfile(tx, actor);
  });
}
