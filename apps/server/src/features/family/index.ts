import type { Feature } from '../feature';

export const familyFeature: Feature = { routes: [] };
