import { sumBy } from 'es-toolkit';
import type { RegionFacts } from './content';
import { compileSurvey } from './gazetteer/compile';
import { boundsOf, pointOf } from './geometry';
import { checkedOptions, type ImportOptions } from './importOptions';
import { cutTo, extentOf } from './osm/extent';
import { readExtract } from './osm/extract';
import { surveyExtract } from './osm/survey';
import { RegionError } from './regionError';
import { writeRegionFile } from './regionFile';

const CREDIT = '© OpenStreetMap contributors';

export interface ImportProgress {
  step: string;
  /** How much of the whole import is done, from 0 to 1. */
  fraction: number;
}

export interface ImportSummary extends RegionFacts {
  streets: number;
  addresses: number;
  places: number;
  buildings: number;
}

/** Makes a region file from an OpenStreetMap extract. Bad input rejects with a `RegionError`. */
export async function importRegion(
  options: ImportOptions,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportSummary> {
  const { file, out, ...given } = checkedOptions(options);
  const extract = await readExtract(file, (read) =>
    onProgress?.({ step: 'Reading the extract', fraction: read * 0.4 }),
  );

  onProgress?.({ step: 'Drawing the map', fraction: 0.4 });
  const { language } = new Intl.Locale('und', { region: given.country }).maximize();
  const survey = surveyExtract(extract, language);
  if (survey.stretches.length === 0) {
    throw new RegionError(
      `${file} has no named streets. It may be cut off, or cover the wrong area.`,
    );
  }

  onProgress?.({ step: 'Listing the addresses', fraction: 0.6 });
  const { box, centre } = extentOf(survey);
  const content = compileSurvey(cutTo(box, survey), given.name);
  const facts = { ...given, centre: pointOf(centre), bounds: boundsOf(box), attribution: CREDIT };

  onProgress?.({ step: 'Writing the region', fraction: 0.8 });
  await writeRegionFile(out, { facts, content });
  onProgress?.({ step: 'Writing the region', fraction: 1 });

  const { streets, landmarks } = content.gazetteer;
  return {
    ...facts,
    streets: streets.length,
    addresses: sumBy(streets, ({ houses }) => houses.length),
    places: landmarks.length,
    buildings: content.map.filter(({ layer }) => layer === 'buildings').length,
  };
}
