import type { Feature } from '../feature';

export const cashFeature: Feature = { routes: [] };
