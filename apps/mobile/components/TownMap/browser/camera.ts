import type { Bounds } from '@dlt/domain/geo';
import type { FitBoundsOptions, LngLatBoundsLike, Map as MapLibre } from 'maplibre-gl';
import { useEffect } from 'react';
import type { Scene } from '../scene';

const MOVE_DURATION = 500;

export const cornersOf = ({ west, south, east, north }: Bounds): LngLatBoundsLike => [
  west,
  south,
  east,
  north,
];

export const clearOf = (covered: number, margin: number): FitBoundsOptions => ({
  padding: { top: margin, left: margin, right: margin, bottom: covered + margin },
});

export function useCamera(map: MapLibre, { frame, following, covered, margin }: Scene): void {
  // A scene that came as a message is a new object each time, so only its numbers are compared.
  const { west, south, east, north } = frame;

  useEffect(() => {
    if (!following) return;
    function show(duration: number): void {
      // A screen behind another has no size.
      if (map.getContainer().clientHeight <= covered + 2 * margin) return;
      map.fitBounds(cornersOf({ west, south, east, north }), {
        ...clearOf(covered, margin),
        linear: true,
        duration,
      });
    }
    show(map.areTilesLoaded() ? MOVE_DURATION : 0);
    return map.on('resize', () => show(0)).unsubscribe;
  }, [map, following, west, south, east, north, covered, margin]);
}
