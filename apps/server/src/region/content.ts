import type { RegionInfo } from '@dlt/domain/contract/places';
import type { MapClass, MapLayer } from '@dlt/domain/mapLayers';
import type { Line, Position } from './geometry';

export type RegionFacts = Omit<RegionInfo, 'version'>;

export type MapKind = { [Layer in MapLayer]: { layer: Layer; class: MapClass<Layer> } }[MapLayer];

export type MapFeature = MapKind & {
  name?: string;
  /** A polygon's outline and then its holes, or else one line, which for a label is one position. */
  shape: Line[];
  /** Traffic runs only in the line's direction. */
  oneWay?: true;
  /** Closed to the public's cars. */
  restricted?: true;
};

export const AREA_LAYERS: ReadonlySet<MapLayer> = new Set(['land', 'water', 'buildings']);

export interface Named {
  name: string;
  /** Former names, short names and names in other languages. */
  aliases: string[];
}

export interface Address {
  at: Position;
  number?: string;
  street?: string;
  district?: string;
  town?: string;
  postcode?: string;
}

export type House = Address & { number: string; street: string };

export interface Landmark extends Named, Address {
  /** A `minor` landmark, such as a named house or a car park, is found but not drawn. */
  class: MapClass<'labels'> | 'minor';
  /** What it is, in words: "pharmacy", "fast food". */
  category?: string;
}

export interface Street extends Named, Address {
  /** Positions along it, close enough together to tell which street a pin is on. */
  course: Position[];
  houses: House[];
}

export interface Gazetteer {
  streets: Street[];
  landmarks: Landmark[];
}

export interface RegionContent {
  map: MapFeature[];
  gazetteer: Gazetteer;
}

/** What an extract, or the sample town's generator, says is on the ground. */
export interface Survey {
  features: MapFeature[];
  /** A street comes in as many stretches as it was drawn in. */
  stretches: (Named & { line: Line })[];
  houses: House[];
  landmarks: Landmark[];
}
