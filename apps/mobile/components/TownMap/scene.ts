import type { RegionInfo } from '@dlt/domain/contract/places';
import type { Bounds, Point } from '@dlt/domain/geo';
import { SECOND } from '@dlt/domain/time';

export interface MapPin {
  point: Point;
  kind: 'pickup' | 'destination' | 'stop' | 'person';
  /** A stop's number, or a word or two above any other pin. */
  text?: string;
}

export interface Features {
  pins?: MapPin[];
  me?: Point | null;
  circle?: { centre: Point; radiusKm: number } | null;
  /** Dashed, as it joins places and does not follow the roads. */
  line?: Point[];
}

export interface TurnedCar extends Point {
  /** Degrees clockwise from north. It runs past 360, so that each turn goes the short way round. */
  angle: number;
}

/**
 * Everything that a map draws, as plain data. Installed apps post it to the server's newest map
 * page, so its fields can be added to but not changed.
 */
export interface Scene extends Features {
  region: RegionInfo;
  label: string;
  online: boolean;
  car: TurnedCar | null;
  /** What the camera shows, unless the user has taken it over. */
  frame: Bounds;
  following: boolean;
  /** Pixels at the foot that a sheet hides. */
  covered: number;
  /** Pixels kept clear around the frame. */
  margin: number;
}

export type MapEvent = { type: 'panned' | 'failed' } | { type: 'moved' | 'pressed'; point: Point };

export interface SurfaceProps {
  scene: Scene;
  onEvent: (event: MapEvent) => void;
}

/** Just short of the time between pings, so that a car seems to drive without stopping. */
export const GLIDE = 4.5 * SECOND;
export const TURN = 0.8 * SECOND;

/** The page of the browser build that holds a map and nothing else. */
export const MAP_PAGE_PATH = '/app/map-view';

/** What that page tells the web view that holds it. */
export type PageMessage = MapEvent | { type: 'listening' };
