import { UNDER_WAY } from '@dlt/domain/statuses';
import { skipToken } from '@reduxjs/toolkit/query';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { useGetProviderLocationQuery, useGetTripQuery } from '@/store/trips';

/** Holds the trip under way and its car's position, so that tracking also opens with no signal. */
export function TripKeeper(): null {
  const trip = useUpcomingTrips('customer').currentData?.find(({ status }) =>
    UNDER_WAY.includes(status),
  );
  const params = trip && { id: trip.id };
  useGetTripQuery(params ? { params } : skipToken);
  useGetProviderLocationQuery(params ? { params, query: {} } : skipToken);
  return null;
}
