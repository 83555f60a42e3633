import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAP_LAYERS } from '@dlt/domain/mapLayers';
import { once } from 'es-toolkit';
import type { RegionContent, RegionFacts } from './content';
import { compileSurvey } from './gazetteer/compile';
import { pinNamer, type PinNamer } from './gazetteer/pins';
import { readRegionFile } from './regionFile';
import { SAMPLE_FACTS } from './sample/plan';
import { surveySampleTown } from './sample/town';
import { placeFinder, type PlaceFinder } from './search/finder';
import { tileCutter, type TileCutter } from './tiles';

/** The town that a server runs. Each function builds its part on the first call, and keeps it. */
export interface Region extends RegionFacts {
  content: () => RegionContent;
  version: () => string;
  tiles: () => TileCutter;
  places: () => PlaceFinder;
  pins: () => PinNamer;
}

function regionOf(facts: RegionFacts, content: () => RegionContent): Region {
  return {
    ...facts,
    content,
    version: once(() => hash('sha256', JSON.stringify([MAP_LAYERS, content().map])).slice(0, 16)),
    tiles: once(() => tileCutter(content().map)),
    places: once(() => placeFinder(content().gazetteer, facts)),
    pins: once(() => pinNamer(content().gazetteer, facts)),
  };
}

export const sampleRegion = once(async (): Promise<Region> => {
  const content = once(() => compileSurvey(surveySampleTown(), SAMPLE_FACTS.name));
  return regionOf(SAMPLE_FACTS, content);
});

export async function loadRegion(path: string): Promise<Region> {
  const { facts, content } = await readRegionFile(path);
  return regionOf(facts, () => content);
}

/** Builds every part ahead of its first use, letting requests through in between. */
export async function warmRegion({ content, version, tiles, places, pins }: Region): Promise<void> {
  for (const build of [content, version, tiles, places, pins]) {
    await nextTurn();
    build();
  }
}
