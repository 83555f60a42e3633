import type { familyEndpoints } from '@dlt/domain/contract/family';
import { fixToShare } from '@dlt/domain/family';
import type { z } from 'zod';
import type { Actor } from '../../http/gate';
import { found } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { providerCardOf } from '../providers/card';
import { positionOf } from '../tracking/position';
import { selectSighting, type Sighting } from './sightingQuery';

type Location = z.output<typeof familyEndpoints.getFamilyLocation.reply>;

const PAUSED: Location = { sharing: false, position: null, trip: null, cursor: 'paused' };

function sharedTripOf({ trip, provider }: Sighting): Location['trip'] {
  if (!trip) return null;
  const { id, kind, status, pickup, destination, vehicle } = trip;
  const card = provider && vehicle && providerCardOf(provider, vehicle);
  return { id, kind, status, pickup, destination, provider: card };
}

export async function ownerLocation(ctx: Context, actor: Actor, linkId: string): Promise<Location> {
  const sighting = found(await selectSighting(ctx.db, linkId, actor.id));
  const { link, phone, car, trip } = sighting;
  if (!link.sharing || !link.sharingSince) return PAUSED;

  const aboardSince = trip?.startedAt ?? null;
  const shown = fixToShare({ sharingSince: link.sharingSince, phone, car, aboardSince });
  return {
    sharing: true,
    position: shown && { ...positionOf(shown.fix, ctx.clock.now()), source: shown.source },
    trip: sharedTripOf(sighting),
    cursor: ['on', shown?.source, shown?.fix.at.getTime(), trip?.id, trip?.status].join('.'),
  };
}
