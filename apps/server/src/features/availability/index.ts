import type { Feature } from '../feature';

export const availabilityFeature: Feature = { routes: [] };
