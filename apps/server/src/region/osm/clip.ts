import { bboxClip } from '@turf/bbox-clip';
import type { Box, Line } from '../geometry';

/** The parts of a line that lie in the box. */
export function clipLine(line: Line, box: Box): Line[] {
  const { type, coordinates } = bboxClip({ type: 'LineString', coordinates: line }, box).geometry;
  return (type === 'LineString' ? [coordinates] : coordinates) as Line[];
}

export const clipPolygon = (rings: Line[], box: Box): Line[] =>
  bboxClip({ type: 'Polygon', coordinates: rings }, box).geometry.coordinates as Line[];
