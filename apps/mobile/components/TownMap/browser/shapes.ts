import { offsetBy, type Point } from '@dlt/domain/geo';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect } from 'react';
import type { Features } from '../scene';
import { NO_SHAPE, SOURCES } from './style';

const CIRCLE_SIDES = 96;

const lonLat = ({ lat, lon }: Point): number[] => [lon, lat];

function ring({ centre, radiusKm }: NonNullable<Features['circle']>): number[][] {
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * side) / CIRCLE_SIDES;
    return lonLat(offsetBy(centre, radiusKm * Math.sin(angle), radiusKm * Math.cos(angle)));
  });
}

/** Setting a source repaints the map, so it is set only when the shape really differs. */
function useShape(map: MapLibre, source: string, shape: object): void {
  const json = JSON.stringify(shape);
  useEffect(() => {
    void map.getSource<GeoJSONSource>(source)?.setData(JSON.parse(json));
  }, [map, source, json]);
}

export function useShapes(map: MapLibre, { circle, line = [] }: Features): void {
  useShape(
    map,
    SOURCES.circle,
    circle ? { type: 'Polygon', coordinates: [ring(circle)] } : NO_SHAPE,
  );
  useShape(
    map,
    SOURCES.line,
    line.length > 1 ? { type: 'LineString', coordinates: line.map(lonLat) } : NO_SHAPE,
  );
}
