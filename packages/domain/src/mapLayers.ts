/**
 * What the server's vector tiles hold: each layer, its features' classes, and the zoom at which a
 * class first appears. A feature has a `class` property, and a `name` when it has one to show.
 */
export const MAP_LAYERS = {
  /** Polygons. */
  land: { residential: 9, commercial: 10, institution: 11, sand: 10, wood: 9, park: 9 },
  /** Polygons. */
  water: { sea: 0, inland: 9 },
  /** Lines. */
  waterways: { river: 9, stream: 13 },
  /** Polygons. */
  buildings: { building: 14 },
  /** Lines. */
  railways: { rail: 10 },
  /** Lines. */
  streets: { path: 14, service: 14, minor: 12, secondary: 10, primary: 0, motorway: 0 },
  /** Named points: settlements first, then landmarks. */
  labels: {
    town: 0,
    district: 11,
    station: 13,
    hospital: 13,
    test_centre: 13,
    park: 14,
    school: 14,
    place: 15,
  },
} as const;

export type MapLayer = keyof typeof MAP_LAYERS;
export type MapClass<Layer extends MapLayer> = keyof (typeof MAP_LAYERS)[Layer];

/** There are no tiles outside these zooms. A map draws closer views from the last one. */
export const TILE_ZOOMS = { min: 6, max: 15 } as const;
