import type { trackingEndpoints } from '@dlt/domain/contract/tracking';
import type { Side } from '@dlt/domain/contract/trips';
import { etaMinutes } from '@dlt/domain/eta';
import type { z } from 'zod';
import { batched } from '../../db/batched';
import type { Db } from '../../db/database';
import { admit, type Actor } from '../../http/gate';
import { found, notFound } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { selectSightings, type Look } from './batchQueries';
import { positionOf } from './position';
import { updateCustomerVisible } from './queries';

type Location = z.output<typeof trackingEndpoints.getProviderLocation.reply>;

const lookingAt = (side: Side) =>
  batched(async (db: Db, looks: Look[]) => {
    const rows = await selectSightings[side](db, looks);
    const sightings = new Map(rows.map((row) => [row.ordinal, row]));
    return looks.map((_, index) => sightings.get(index + 1));
  });

const lookAt = { provider: lookingAt('provider'), customer: lookingAt('customer') };

/** Where one side of a trip is, as far as the other side may know. */
export async function locate(ctx: Context, side: Side, look: Look): Promise<Location> {
  const sighting = await lookAt[side](ctx.db, look);
  if (!sighting) {
    await admit(ctx, look.tokenHash, 'user');
    throw notFound();
  }
  const { status } = sighting;
  if (sighting.at === null) return { status, position: null, etaMin: null, cursor: status };

  const position = positionOf(sighting, ctx.clock.now());
  const etaMin = etaMinutes(sighting, sighting, ctx.settings);
  // No accepted ping has the `at` of the one before, whatever the server's clock does.
  return { status, position, etaMin, cursor: `${status}.${position.at.getTime()}` };
}

export async function setCustomerVisible(
  { db, wakeups }: Context,
  actor: Actor,
  tripId: string,
  visible: boolean,
): Promise<{ visible: boolean }> {
  const updated = found(await updateCustomerVisible(db, tripId, actor.id, visible));
  wakeups.wake(`trip:${tripId}`);
  return updated;
}
