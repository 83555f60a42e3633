import type { Bounds, Point } from '@dlt/domain/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Polyline,
  type LatLng,
  type Provider,
  type Region,
} from 'react-native-maps';
import { colours } from '@/constants/theme';
import { palette } from '../palette';
import type { SurfaceProps } from '../scene';
import { MyDot } from '../symbols';
import { CarMarker, coordinateOf, DrawnMarker, PinMarker } from './markers';

const PALE_GOOGLE_MAP = [
  { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ...Object.entries({
    landscape: palette.ground,
    water: palette.water,
    'poi.park': palette.land.park,
    'road.highway': palette.mainRoad,
  }).map(([featureType, color]) => ({
    featureType,
    elementType: 'geometry.fill',
    stylers: [{ color }],
  })),
];

const pointAt = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lon: longitude });

const regionOf = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

/** The phone's own map: Apple's, unless the provider is Google. */
export function SystemMap({
  scene,
  onEvent,
  provider,
}: SurfaceProps & { provider?: Provider }): ReactNode {
  const { label, frame, following, covered, margin, pins, me, car, circle, line = [] } = scene;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(regionOf(frame));
  // On Android, padding a map that is not ready, or gliding a marker on it, crashes the app.
  const [ready, setReady] = useState(false);
  const isGoogle = provider === 'google';
  const panned = (): void => onEvent({ type: 'panned' });
  const moved = (middle: Region): void => onEvent({ type: 'moved', point: pointAt(middle) });

  useEffect(() => {
    if (!ready || !following) return;
    map.current?.fitToCoordinates(
      [
        { latitude: frame.south, longitude: frame.west },
        { latitude: frame.north, longitude: frame.east },
      ],
      { edgePadding: { top: margin, right: margin, bottom: margin, left: margin }, animated: true },
    );
  }, [ready, following, frame, covered, margin]);

  return (
    <MapView
      ref={map}
      provider={provider}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // It keeps the map's credit in view too. A frame's margin is added to it.
      mapPadding={ready ? { top: 0, right: 0, bottom: covered, left: 0 } : undefined}
      mapType={isGoogle ? 'standard' : 'mutedStandard'}
      customMapStyle={PALE_GOOGLE_MAP}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={panned}
      onDoublePress={panned}
      onRegionChange={moved}
      onRegionChangeComplete={(middle, { isGesture }) => {
        if (isGesture) panned();
        moved(middle);
      }}
      onPress={({ nativeEvent }) =>
        onEvent({ type: 'pressed', point: pointAt(nativeEvent.coordinate) })
      }
    >
      {circle && (
        <Circle
          center={coordinateOf(circle.centre)}
          radius={circle.radiusKm * 1000}
          fillColor={palette.circle}
          strokeColor={colours.focus}
        />
      )}
      {line.length > 1 && (
        <Polyline
          coordinates={line.map(coordinateOf)}
          strokeColor={colours.ink}
          strokeWidth={3}
          lineDashPattern={[3, 6]}
        />
      )}
      {me && (
        <DrawnMarker coordinate={coordinateOf(me)} zIndex={1}>
          <MyDot />
        </DrawnMarker>
      )}
      {car && ready && <CarMarker car={car} turnedByMap={isGoogle} />}
      {pins?.map((pin, index) => (
        <PinMarker key={index} pin={pin} />
      ))}
    </MapView>
  );
}
