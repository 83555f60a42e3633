import { api } from './api';
import { read, readLive, readPages, SHORT_WAIT_SECONDS, write } from './endpoints';

export const {
  useGetTripQuery,
  useListTripsQuery,
  useTripPagesInfiniteQuery,
  useChangeStatusMutation,
  useConfirmPickupMutation,
  useRateTripMutation,
  useGetProviderLocationQuery,
  useGetCustomerLocationQuery,
  useSetCustomerVisibleMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getTrip: read(build, 'getTrip', ['Trips']),
    listTrips: read(build, 'listTrips', ['Trips']),
    tripPages: readPages(build, 'listTrips', ['Trips']),
    changeStatus: write(build, 'changeStatus', ['Trips', 'Diary', 'Cash', 'Instructors']),
    confirmPickup: write(build, 'confirmPickup', ['Trips']),
    rateTrip: write(build, 'rateTrip', ['Trips', 'Instructors']),
    getProviderLocation: readLive(build, 'getProviderLocation', SHORT_WAIT_SECONDS),
    getCustomerLocation: readLive(build, 'getCustomerLocation', SHORT_WAIT_SECONDS),
    setCustomerVisible: write(build, 'setCustomerVisible', ['Trips']),
  }),
});
