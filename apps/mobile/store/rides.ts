import { api } from './api';
import { read, write } from './endpoints';

export const { useEstimateFaresQuery, useRequestRideMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    estimateFares: read(build, 'estimateFares'),
    requestRide: write(build, 'requestRide', ['Trips']),
  }),
});
