import { api } from './api';
import { read, write } from './endpoints';

export const {
  useListPickupsQuery,
  useAddPickupMutation,
  useReplacePickupMutation,
  useRemovePickupMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPickups: read(build, 'listPickups', ['Pickups']),
    addPickup: write(build, 'addPickup', ['Pickups']),
    replacePickup: write(build, 'replacePickup', ['Pickups']),
    removePickup: write(build, 'removePickup', ['Pickups']),
  }),
});
