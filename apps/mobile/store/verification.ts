import { api } from './api';
import { read, readPages, write } from './endpoints';

export const {
  useApplyMutation,
  useApplicationPagesInfiniteQuery,
  useProviderPagesInfiniteQuery,
  useDecisionPagesInfiniteQuery,
  useListDecisionsQuery,
  useGetProviderFileQuery,
  useReviewProviderMutation,
  useTripsUnderWayPagesInfiniteQuery,
  useCloseTripMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    apply: write(build, 'apply', ['Me', 'Provider', 'Operator']),
    applicationPages: readPages(build, 'listApplications', ['Operator']),
    providerPages: readPages(build, 'listProviders', ['Operator']),
    decisionPages: readPages(build, 'listDecisions', ['Operator']),
    listDecisions: read(build, 'listDecisions', ['Operator']),
    // A review never starts from an old copy.
    getProviderFile: { ...read(build, 'getProviderFile', ['Operator']), keepUnusedDataFor: 0 },
    reviewProvider: write(build, 'reviewProvider', ['Operator', 'Instructors']),
    tripsUnderWayPages: readPages(build, 'listTripsUnderWay', ['Operator']),
    closeTrip: write(build, 'closeTrip', ['Operator']),
  }),
});
