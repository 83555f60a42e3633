import type { LocalDate } from '@dlt/domain/calendar';
import { sql, type SQL } from 'drizzle-orm';
import { providers } from '../../db/schema/providers';

/** Verified, with every document good on that day. */
export function inGoodStanding(day: LocalDate): SQL {
  return sql`(${providers.status} = 'verified' and ${providers.validThrough} >= ${day})`;
}
