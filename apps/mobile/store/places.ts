import { api } from './api';
import { read } from './endpoints';

export const { useSearchPlacesQuery, useNearestPlaceQuery, useListRecentPlacesQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      searchPlaces: read(build, 'searchPlaces'),
      nearestPlace: read(build, 'nearestPlace'),
      listRecentPlaces: read(build, 'listRecentPlaces', ['Trips']),
    }),
  });
