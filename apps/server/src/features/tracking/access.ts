import { BEFORE_PICKUP, UNDER_WAY } from '@dlt/domain/statuses';
import { sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../../db/schema/columns';
import { trips } from '../../db/schema/trips';
import { profileMissing, signedOut } from '../../http/refusal';

/** For each side of a trip: who they are, who may watch them, and while what holds. */
export const SIDES = {
  provider: {
    person: trips.providerId,
    watcher: trips.customerId,
    visible: isOneOf(trips.status, UNDER_WAY),
  },
  customer: {
    person: trips.customerId,
    watcher: trips.providerId,
    visible: sql`${trips.customerVisible} and ${isOneOf(trips.status, BEFORE_PICKUP)}`,
  },
};

/**
 * The sign-in gate as a join, named `caller`: no row for an unknown token, and a null `id` for an
 * account without a profile. A lateral join's `limit` holds the planner to one index lookup a row.
 */
export const joinCaller = (tokenHash: SQL): SQL => sql`
  cross join lateral (
    select users.id from sessions left join users on users.id = sessions.account_id
    where sessions.token_hash = ${tokenHash} limit 1
  ) caller`;

/** The gate's refusal for a request whose row is missing, or has no caller's id. */
export const refusalOf = (row: object | undefined): Error => (row ? profileMissing() : signedOut());
