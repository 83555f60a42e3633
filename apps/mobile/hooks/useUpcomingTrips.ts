import type { Trip } from '@dlt/domain/contract/trips';
import type { Query } from '@/components/Loaded';
import { useListTripsQuery } from '@/store/trips';

/** The first page of my unfinished trips on one side, soonest first. Every caller shares one request. */
export function useUpcomingTrips(side: Trip['side']): Query<Trip[]> {
  const { data, error, refetch } = useListTripsQuery({ query: { when: 'upcoming', side } });
  return { currentData: data?.items, error, refetch };
}
