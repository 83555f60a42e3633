import 'maplibre-gl/dist/maplibre-gl.css';
import type { Point } from '@dlt/domain/geo';
import { TILE_ZOOMS } from '@dlt/domain/mapLayers';
import { Map as MapLibre, setWorkerUrl, type LngLat } from 'maplibre-gl';
import type { SurfaceProps } from '../scene';
import { clearOf, cornersOf } from './camera';
import { styleFor } from './style';

setWorkerUrl('/app/maplibre-gl-worker.mjs');

const CLOSEST_ZOOM = 19;

const pointAt = (place: LngLat): Point => ({ lat: place.lat, lon: place.wrap().lng });

/** A flat, north-up map. It throws in a browser that has no WebGL. */
export function openMap(container: HTMLElement, { scene, onEvent }: SurfaceProps): MapLibre {
  const map = new MapLibre({
    container,
    style: styleFor(scene.region),
    bounds: cornersOf(scene.frame),
    fitBoundsOptions: clearOf(scene.covered, scene.margin),
    minZoom: TILE_ZOOMS.min,
    maxZoom: CLOSEST_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    renderWorldCopies: false,
    // Fading names in would repaint the whole map for every frame of the fade.
    fadeDuration: 0,
    locale: { 'Map.Title': scene.label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  map.on('movestart', ({ originalEvent }) => originalEvent && onEvent({ type: 'panned' }));
  // A single click of the wheel starts its move with no original event.
  map.on('wheel', () => onEvent({ type: 'panned' }));
  map.on('move', () => onEvent({ type: 'moved', point: pointAt(map.getCenter()) }));
  map.on('click', ({ lngLat }) => onEvent({ type: 'pressed', point: pointAt(lngLat) }));
  map.on('error', ({ error }) => console.warn(error.message));
  return map;
}
