import { straightKm, type Point } from '@dlt/domain/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { GUTTER } from '@/constants/theme';
import type { Size } from '@/hooks/useSize';
import type { Scene } from './scene';
import { CarSymbol, MyDot, pinHeight, PinSymbol } from './symbols';

/** The side of the square in which each symbol is centred. */
const SPOT = 128;

/** Where streets cannot be drawn, the car and the pins still show in their places. */
export function Sketch({ scene, size }: { scene: Scene; size: Size }): ReactNode {
  const { t } = useTranslation();
  const { frame, covered, margin, pins, me, car } = scene;
  const middle = { lat: (frame.south + frame.north) / 2, lon: (frame.west + frame.east) / 2 };
  const eastKm = (lon: number): number =>
    Math.sign(lon - middle.lon) * straightKm(middle, { ...middle, lon });
  const northKm = (lat: number): number =>
    Math.sign(lat - middle.lat) * straightKm(middle, { ...middle, lat });

  const half = { width: size.width / 2, height: (size.height - covered) / 2 };
  const pixelsPerKm = Math.min(
    (half.width - margin) / eastKm(frame.east),
    (half.height - margin) / northKm(frame.north),
  );
  const at = ({ lat, lon }: Point, lift = 0): ViewStyle => ({
    ...styles.spot,
    left: half.width + eastKm(lon) * pixelsPerKm - SPOT / 2,
    top: half.height - northKm(lat) * pixelsPerKm - SPOT / 2 - lift,
  });

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {me && (
          <View style={at(me)}>
            <MyDot />
          </View>
        )}
        {pins?.map((pin, index) => (
          <View key={index} style={at(pin.point, pinHeight(pin) / 2)}>
            <PinSymbol {...pin} />
          </View>
        ))}
        {car && (
          <View style={[at(car), { transform: [{ rotate: `${car.angle}deg` }] }]}>
            <CarSymbol />
          </View>
        )}
      </View>
      <Text centred size="caption" tone="muted" style={[styles.apology, { bottom: covered + 4 }]}>
        {t('map.noStreets')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: SPOT,
    height: SPOT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  apology: { position: 'absolute', left: GUTTER, right: GUTTER },
});
