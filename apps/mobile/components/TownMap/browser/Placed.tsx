import type { Point } from '@dlt/domain/geo';
import { Marker, type Map as MapLibre, type PositionAnchor } from 'maplibre-gl';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { GLIDE } from '../scene';

interface PlacedProps {
  map: MapLibre;
  point: Point;
  anchor?: PositionAnchor;
  /** Higher ones are drawn over lower ones. */
  level: number;
  /** Travels to each new point in place of jumping there. */
  glides?: boolean;
}

/** Holds its children at a point of the map. They are DOM, so moving them repaints no tiles. */
export function Placed({
  map,
  point: { lat, lon },
  anchor,
  level,
  glides,
  children,
}: PropsWithChildren<PlacedProps>): ReactNode {
  const [marker] = useState(() => {
    const element = Object.assign(document.createElement('div'), { ariaHidden: 'true' });
    Object.assign(element.style, { pointerEvents: 'none', zIndex: level });
    return new Marker({ element, anchor, subpixelPositioning: glides }).setLngLat([lon, lat]);
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    const from = marker.getLngLat();
    const startedAt = performance.now();
    const travels = glides && (from.lat !== lat || from.lng !== lon);
    let frame = 0;
    function step(): void {
      const left = travels ? Math.max(0, 1 - (performance.now() - startedAt) / GLIDE) : 0;
      marker.setLngLat([lon + (from.lng - lon) * left, lat + (from.lat - lat) * left]);
      if (left > 0) frame = requestAnimationFrame(step);
    }
    step();
    return () => cancelAnimationFrame(frame);
  }, [marker, lat, lon, glides]);

  return createPortal(children, marker.getElement());
}
