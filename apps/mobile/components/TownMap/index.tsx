import { offsetBy, type Point } from '@dlt/domain/geo';
import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { useRegion } from '@/hooks/useAccount';
import { useOffline } from '@/hooks/useOffline';
import { useSize } from '@/hooks/useSize';
import { palette } from './palette';
import type { Features, MapEvent, Scene } from './scene';
import { Sketch } from './Sketch';
import { Surface } from './Surface';
import { useFrame } from './useFrame';
import { useTurnedCar, type CarFix } from './useTurnedCar';

export type { MapPin } from './scene';

/** How many pixels at the foot of a map lie under a sheet. */
export const MapCover = createContext(0);

const MARGIN = 60;

interface TownMapProps extends Features, Pick<ViewProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  car?: CarFix | null;
  /** The points to keep in view. By default, everything that is drawn. */
  fit?: Point[];
  onPress?: (point: Point) => void;
  /** Makes it a close-up for aiming a pin, which reports its middle as it moves. */
  onAim?: (point: Point) => void;
}

function everythingIn({ pins = [], me, circle, line = [] }: Features, car: Point | null): Point[] {
  const corners = circle
    ? [-circle.radiusKm, circle.radiusKm].map((km) => offsetBy(circle.centre, km, km))
    : [];
  return [...pins.map((pin) => pin.point), ...line, ...corners, me, car].filter((point) => !!point);
}

/** The app's one map. It fills its parent, and follows what it shows until the user moves it. */
export function TownMap({
  label,
  car: fix,
  fit,
  onPress,
  onAim,
  style,
  ...features
}: TownMapProps): ReactNode {
  const { t } = useTranslation();
  const region = useRegion();
  const covered = use(MapCover);
  const online = !useOffline();
  const [size, onLayout] = useSize();
  const [following, setFollowing] = useState(true);
  const [failure, setFailure] = useState<{ online: boolean }>();
  // A map that could not load gets another try when the connection comes back.
  if (failure && failure.online !== online) setFailure(online ? undefined : { online });

  const car = useTurnedCar(fix);
  const points = fit ?? everythingIn(features, car);
  const showing = size ? Math.max(0, Math.min(size.width, size.height - covered)) : 0;
  const margin = Math.round(Math.min(MARGIN, showing / 3.5));
  const frame = useFrame(
    points.length ? points : [region.centre],
    showing - 2 * margin,
    onAim !== undefined,
  );
  const scene: Scene = {
    ...features,
    region,
    label,
    online,
    car,
    frame,
    following,
    covered,
    margin,
  };

  function onEvent(event: MapEvent): void {
    if (event.type === 'panned') setFollowing(false);
    if (event.type === 'failed') setFailure({ online });
    if (event.type === 'pressed') onPress?.(event.point);
    if (event.type === 'moved') onAim?.(event.point);
  }

  return (
    <View testID="map" style={[styles.map, style]} onLayout={onLayout}>
      {size &&
        (failure ? (
          <Sketch scene={scene} size={size} />
        ) : (
          <Surface scene={scene} onEvent={onEvent} />
        ))}
      {!following && (
        <GlyphButton
          outlined
          icon="locate-outline"
          label={t('map.recentre')}
          onPress={() => setFollowing(true)}
          style={[styles.recentre, { bottom: covered + 12 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: palette.ground },
  recentre: { position: 'absolute', right: 12 },
});
