import type { TripReaction } from '../trips/move';

export const trackingReaction: TripReaction = async () => {};
