import type { Actor } from '../../http/gate';
import type { Context } from '../../runtime/context';
import { linksOf } from '../family/links';
import { tripViews } from '../trips/view';
import { selectAllTrips, selectOwnRecords } from './exportQueries';
import { preferencesOf, profileOf } from './profile';

function photoAsDataUrl(this: Record<string, unknown>, key: string, value: unknown): unknown {
  const stored = this[key];
  return Buffer.isBuffer(stored) ? `data:image/jpeg;base64,${stored.toString('base64')}` : value;
}

/** Records shared with someone else go through their views, which hold back the other's secrets. */
export async function exportData(ctx: Context, actor: Actor): Promise<string> {
  const data = {
    exportedAt: ctx.clock.now(),
    profile: await profileOf(ctx, actor),
    preferences: await preferencesOf(ctx, actor),
    trips: await tripViews(ctx, actor, await selectAllTrips(ctx.db, actor.id)),
    familyLinks: await linksOf(ctx, actor),
    ...(await selectOwnRecords(ctx.db, actor.id)),
  };
  return JSON.stringify(data, photoAsDataUrl, 2);
}
