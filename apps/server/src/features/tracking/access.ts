import { BEFORE_PICKUP, UNDER_WAY } from '@dlt/domain/statuses';
import { sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../../db/schema/columns';
import { trips } from '../../db/schema/trips';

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
 * A token's account as a join, named `caller`, with no row for an unknown token. A lateral join's
 * `limit` holds the planner to one index lookup a row.
 */
export const joinCaller = (tokenHash: SQL): SQL => sql`
  cross join lateral (
    select account_id as id from sessions where token_hash = ${tokenHash} limit 1
  ) caller`;
