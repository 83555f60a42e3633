import type { TripReaction } from '../trips/move';

export const familyReaction: TripReaction = async () => {};
