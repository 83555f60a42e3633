import type { TripReaction } from '../trips/tripReaction';
import { dispatch, endOffer } from './dispatch';
import { isSearching } from './queries';

/** A search makes its first offer as it starts, and takes back its last as it ends. */
export const ridesReaction: TripReaction = async (tx, { before, after }) => {
  if (!isSearching(before)) await dispatch(tx, after);
  else if (!isSearching(after)) await endOffer(tx, ['rideId', after.id], 'lapsed');
};
