import type { SavedPickup, savedPickupForm } from '@dlt/domain/contract/pickups';
import type { Place } from '@dlt/domain/contract/values';
import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import { lockUser } from '../../db/locks';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import { transaction, type Context } from '../../runtime/context';
import { requireWithinRegion } from '../places/withinRegion';
import {
  clearDefault,
  deletePickup,
  insertPickup,
  selectLatestStops,
  selectPickups,
  updatePickup,
} from './queries';
import { tooManySaved } from './refusals';

type PickupForm = z.output<typeof savedPickupForm>;

const MAX_SAVED = 30;
const RECENT_PLACES = 5;
const RECENT_TRIPS = 30;

export function addPickup(ctx: Context, actor: Actor, form: PickupForm): Promise<SavedPickup> {
  requireWithinRegion(ctx.region, form.place, 'place');
  return transaction(ctx, async ({ db }) => {
    await lockUser(db, actor.id);
    const saved = await selectPickups(db, actor.id);
    if (saved.length >= MAX_SAVED) throw tooManySaved(MAX_SAVED);
    if (form.isDefault) await clearDefault(db, actor.id);
    return insertPickup(db, { ...form, userId: actor.id, note: form.note || null });
  });
}

export function replacePickup(
  ctx: Context,
  actor: Actor,
  id: string,
  form: PickupForm,
): Promise<SavedPickup> {
  requireWithinRegion(ctx.region, form.place, 'place');
  return transaction(ctx, async ({ db }) => {
    await lockUser(db, actor.id);
    if (form.isDefault) await clearDefault(db, actor.id);
    return found(
      await updatePickup(db, id, { ...form, userId: actor.id, note: form.note || null }),
    );
  });
}

export async function removePickup({ db }: Context, actor: Actor, id: string): Promise<void> {
  found(await deletePickup(db, id, actor.id));
}

export async function recentPlaces({ db }: Context, actor: Actor): Promise<Place[]> {
  const stops = await selectLatestStops(db, actor.id, RECENT_TRIPS);
  const places = stops
    .flatMap(({ destination, pickup }) => [destination, pickup])
    .filter((place) => place !== null);
  const distinct = uniqBy(places, ({ label, address }) => JSON.stringify([label, address]));
  return distinct.slice(0, RECENT_PLACES);
}
