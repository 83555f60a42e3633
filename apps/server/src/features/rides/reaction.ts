import type { TripReaction } from '../trips/move';

export const ridesReaction: TripReaction = async () => {};
