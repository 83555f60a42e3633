import type { Point } from '@dlt/domain/geo';

// Links carry the pin and not the address, since the pin may have been moved to the exact gate.
const pin = ({ lat, lon }: Point): string => `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** Android offers every navigation app that is installed. */
export const geoLink = (place: Point): string => `geo:${pin(place)}?q=${pin(place)}`;

export const appleMapsLink = (place: Point): string => `maps://?daddr=${pin(place)}&dirflg=d`;
