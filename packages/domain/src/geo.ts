export interface Point {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);

/** For coordinates that a request may leave out. */
export function givenPoint(lat?: number, lon?: number): Point | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

export function straightKm(from: Point, to: Point): number {
  const haversine =
    sin((to.lat - from.lat) / 2) ** 2 +
    cos(from.lat) * cos(to.lat) * sin((to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Degrees clockwise from north. Like `offsetBy`, it treats a town as flat. */
export function bearing(from: Point, to: Point): number {
  const radians = Math.atan2((to.lon - from.lon) * cos(from.lat), to.lat - from.lat);
  return (radians / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetBy(from: Point, northKm: number, eastKm: number): Point {
  return {
    lat: from.lat + northKm / KM_PER_DEGREE,
    lon: from.lon + eastKm / (KM_PER_DEGREE * cos(from.lat)),
  };
}

export function boundsAround(centre: Point, radiusKm: number): Bounds {
  const { lat: south, lon: west } = offsetBy(centre, -radiusKm, -radiusKm);
  const { lat: north, lon: east } = offsetBy(centre, radiusKm, radiusKm);
  return { south, west, north, east };
}

export function diagonalOf({ south, west, north, east }: Bounds): [Point, Point] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export function isWithin({ lat, lon }: Point, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
