import type { position } from '@dlt/domain/contract/tracking';
import { between, SECOND } from '@dlt/domain/time';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Json } from '../../db/jsonStatement';
import { positions, type PositionRow } from '../../db/schema/tracking';
import { trips } from '../../db/schema/trips';

export type StoredFix = Pick<PositionRow, 'lat' | 'lon' | 'heading' | 'at' | 'receivedAt'>;

/** Whether a position was sent for this trip, since its provider last set off. */
export const takenOnTrip = sql`(${trips.id} = any(${positions.tripIds}) and ${positions.receivedAt} >= ${trips.underWayAt})`;

export function positionOf(
  { lat, lon, heading, at, receivedAt }: StoredFix | Json<StoredFix>,
  now: Date,
): z.output<typeof position> {
  const ageSeconds = Math.max(0, Math.floor(between(new Date(receivedAt), now) / SECOND));
  return { lat, lon, heading, at: new Date(at), ageSeconds };
}
