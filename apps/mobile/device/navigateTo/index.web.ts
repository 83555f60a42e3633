import type { Point } from '@dlt/domain/geo';
import { appleMapsLink, geoLink } from './links';

export async function navigateTo(place: Point): Promise<void> {
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) location.assign(appleMapsLink(place));
  else if (/Android/.test(navigator.userAgent)) location.assign(geoLink(place));
  else throw new Error('This device has no navigation app');
}
