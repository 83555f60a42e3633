import { BEFORE_PICKUP, UNDER_WAY } from '@dlt/domain/statuses';
import { useMe, useMyProvider } from '@/hooks/useAccount';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { useViewers } from '@/hooks/useViewers';

/**
 * Why this phone should be sending its position, as one string that changes when the reasons do.
 * It is empty when there are none, and undefined while the server has yet to say.
 */
export function useReasonsToPing(): string | undefined {
  const { providerKind } = useMe();
  const provider = useMyProvider();
  const jobs = useUpcomingTrips('provider').currentData;
  const bookings = useUpcomingTrips('customer').currentData;
  const viewers = useViewers().currentData;

  const audiences = [
    jobs?.filter(({ status }) => UNDER_WAY.includes(status)),
    bookings?.filter((trip) => trip.customerVisible && BEFORE_PICKUP.includes(trip.status)),
    viewers?.filter(({ sharing }) => sharing),
  ];
  const reasons = audiences.flatMap((records) => records?.map(({ id }) => id) ?? []);
  if (provider?.online) reasons.push('online');

  const isKnown = audiences.every(Boolean) && (!providerKind || provider !== undefined);
  return reasons.length > 0 || isKnown ? reasons.join() : undefined;
}
