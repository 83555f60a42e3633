import type { Mover } from '@dlt/domain/lifecycle';
import { ACTIVE } from '@dlt/domain/statuses';
import type { TripRow } from '../../db/schema/trips';
import { formatsOf } from '../../region/formats';
import type { Tx } from '../../runtime/context';
import { notify } from '../notifications/notify';
import { wordingOfMove } from './notices';
import type { Person } from './queries';

interface MadeMove {
  before: TripRow;
  after: TripRow;
  mover: Mover;
  people: Map<string | null, Person>;
}

/** Tells each side that did not make the move itself. */
export async function tellOfMove(
  tx: Tx,
  { before, after, mover, people }: MadeMove,
): Promise<void> {
  const sides = {
    customer: { id: after.customerId, name: people.get(after.customerId)?.user.name },
    provider: { id: after.providerId, name: people.get(after.providerId)?.provider?.name },
  };
  const isActive = ACTIVE.includes(after.status);

  for (const side of ['customer', 'provider'] as const) {
    if (side === mover) continue;
    const other = sides[side === 'customer' ? 'provider' : 'customer'];
    const wording = wordingOfMove({
      before,
      trip: after,
      name: other.name ?? '',
      ...formatsOf(tx.region),
    });
    await notify(tx, sides[side].id, {
      ...wording,
      type: `${after.kind}_${after.status}`,
      topic: isActive || ACTIVE.includes(before.status) ? 'trips' : 'bookings',
      tripId: after.id,
      // The notice of a deletion names nobody, and must outlive it.
      aboutUserId: after.endCause === 'account_deleted' ? null : (other.id ?? before.providerId),
      link: `/${isActive || after.status === 'no_driver' ? 'tracking' : 'trip'}/${after.id}`,
    });
  }
}
