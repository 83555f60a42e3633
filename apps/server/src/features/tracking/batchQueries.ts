import type { Side } from '@dlt/domain/contract/trips';
import type { Car, Journey } from '@dlt/domain/eta';
import { ABOARD } from '@dlt/domain/statuses';
import { sql, type SQL } from 'drizzle-orm';
import { epochMs, fromEpochMs, jsonStatement, type Json } from '../../db/jsonStatement';
import { isOneOf } from '../../db/schema/columns';
import { positions, waits, type PositionRow, type WaitRow } from '../../db/schema/tracking';
import { trips } from '../../db/schema/trips';
import { unreadOf } from '../notifications/queries';
import { joinCaller, SIDES } from './access';
import { takenOnTrip, type StoredFix } from './position';

export type Track = Json<Omit<PositionRow, 'userId'>>;

export interface Job extends Journey {
  id: string;
  wait: Json<Omit<WaitRow, 'tripId'>> | null;
  /** The family links of a customer who is aboard, where the car's position can stand in. */
  passengerLinkIds: string[];
}

/** All that judging a ping and acting on it needs to know. */
export interface Sender {
  tokenHash: string;
  id: string;
  online: boolean | null;
  job: Job | null;
  /** The trips on which they, as the customer, let the provider see them. */
  pickupIds: string[];
  familyLinkIds: string[];
  unread: number;
  track: Track | null;
}

const showingCaller = (side: Side) =>
  sql`${SIDES[side].person} = caller.id and ${SIDES[side].visible}`;

const sharingLinksOf = (ownerId: SQL) =>
  sql`select id from family_links where owner_id = ${ownerId} and sharing`;

const isAboard = isOneOf(trips.status, ABOARD);

// Writing a place out costs as much as an index lookup, so only the one that lies ahead is read.
const journeyColumns = sql`status,
  case when not ${isAboard} then pickup end as pickup,
  case when ${isAboard} then destination end as destination`;

const fixColumns = sql`lat, lon, heading, pace_kmh as "paceKmh", eta_min as "etaMin",
  ${epochMs(positions.at)} as at, ${epochMs(positions.receivedAt)} as "receivedAt"`;

export const selectSenders = jsonStatement<string, Sender>(
  'select_senders',
  (tokenHashes) => sql`
    select
      asked.hash as "tokenHash",
      caller.id,
      case when job.id is null then (select online from providers where user_id = caller.id) end as online,
      job,
      array(select id from trips where ${showingCaller('customer')}) as "pickupIds",
      array(${sharingLinksOf(sql`caller.id`)}) as "familyLinkIds",
      ${unreadOf(sql`caller.id`)} as unread,
      track
    from json_array_elements_text(${tokenHashes}) asked(hash)
    ${joinCaller(sql`asked.hash`)}
    left join lateral (
      select id, ${journeyColumns},
        (select wait from (
          select told_near as "toldNear", ${epochMs(waits.lateAt)} as "lateAt"
          from waits where trip_id = trips.id
        ) wait),
        array(${sharingLinksOf(sql`trips.customer_id`)} and ${isAboard}) as "passengerLinkIds"
      from trips where ${showingCaller('provider')} limit 1
    ) job on true
    left join lateral (
      select ${fixColumns}, trip_ids as "tripIds", jump, version
      from positions where user_id = caller.id limit 1
    ) track on true`,
);

/** Leaves out of its answer any track that another process has written since it was read. */
export const upsertTracks = jsonStatement<Json<PositionRow>, { userId: string }>(
  'upsert_tracks',
  (tracks) => sql`
    insert into positions
      (user_id, lat, lon, heading, at, received_at, trip_ids, pace_kmh, eta_min, jump, version)
    select "userId", lat, lon, heading, ${fromEpochMs(sql`at`)}, ${fromEpochMs(sql`"receivedAt"`)},
      "tripIds", "paceKmh", "etaMin", jump, version
    from json_to_recordset(${tracks}) as track(
      "userId" uuid, lat float8, lon float8, heading float8, at bigint, "receivedAt" bigint,
      "tripIds" uuid[], "paceKmh" real, "etaMin" int, jump jsonb, version int
    )
    order by "userId"
    on conflict (user_id) do update set
      lat = excluded.lat, lon = excluded.lon, heading = excluded.heading, at = excluded.at,
      received_at = excluded.received_at, trip_ids = excluded.trip_ids, pace_kmh = excluded.pace_kmh,
      eta_min = excluded.eta_min, jump = excluded.jump, version = excluded.version
    where positions.version < excluded.version
    returning user_id as "userId"`,
);

export interface Look {
  tokenHash: string;
  tripId: string;
}

/** One flat row, since a nested one costs as much to write out as an index lookup. */
type Sighting = Journey &
  ((Json<StoredFix> & Car) | { at: null }) & {
    /** Which look this answers, counted from 1. */
    ordinal: number;
  };

/** A look from anyone but this side's watcher gets no row. */
const sightingsOf = (side: Side) =>
  jsonStatement<Look, Sighting>(
    `select_${side}_sightings`,
    (looks) => sql`
      select look.ordinal, seen.*
      from rows from (json_to_recordset(${looks}) as ("tokenHash" text, "tripId" uuid))
        with ordinality look(hash, trip_id, ordinal)
      ${joinCaller(sql`look.hash`)}
      cross join lateral (
        select ${journeyColumns}, ${fixColumns}
        from trips left join positions
          on user_id = ${SIDES[side].person} and ${SIDES[side].visible} and ${takenOnTrip}
        where trips.id = look.trip_id and ${SIDES[side].watcher} = caller.id
        limit 1
      ) seen`,
  );

export const selectSightings = {
  provider: sightingsOf('provider'),
  customer: sightingsOf('customer'),
};
