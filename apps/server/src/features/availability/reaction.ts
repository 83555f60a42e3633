import type { TripReaction } from '../trips/move';

export const availabilityReaction: TripReaction = async () => {};
