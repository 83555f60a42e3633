import type { LocalDate } from '@dlt/domain/calendar';
import { sql, type SQL } from 'drizzle-orm';
import { providers, type ProviderRow } from '../../db/schema/providers';

/** Verified, with every document good on that day. */
export function inGoodStanding(day: LocalDate): SQL {
  return sql`(${providers.status} = 'verified' and ${providers.validThrough} >= ${day})`;
}

/** From then on customers may know them, so their details change only through a review. */
export const wasEverVerified = ({ status, verifiedAt }: ProviderRow): boolean =>
  status === 'verified' || verifiedAt !== null;
