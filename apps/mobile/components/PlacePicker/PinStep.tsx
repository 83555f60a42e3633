import { isWithin, straightKm, type Point } from '@dlt/domain/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { Heading, Text } from '@/components/Text';
import { TownMap } from '@/components/TownMap';
import { PinSymbol } from '@/components/TownMap/symbols';
import { colours, GUTTER, radii } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { usePlaceAt } from '@/hooks/usePlaceAt';
import { nameOf, placeAt, whereaboutsOf } from '@/utils/places';
import type { Picking, PinStart, Purpose } from './picking';
import { useSettled } from './useSettled';

/** A school's far gate is still that school. Further than this, it is somewhere else. */
const SAME_ADDRESS_KM = 0.3;
/** A map never comes to rest exactly where it was sent. */
const UNMOVED_KM = 0.001;

interface PinStepProps extends Pick<Picking, 'onPick'> {
  start: PinStart;
  purpose: Purpose;
}

/** A pin that stands still while the map moves under it. */
export function PinStep({ start, purpose, onPick }: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const { bounds, name: region } = useRegion();
  const [point, setPoint] = useState(start.point);
  const aim = (at: Point): void =>
    setPoint(straightKm(start.point, at) < UNMOVED_KM ? start.point : at);

  const movedKm = straightKm(start.point, point);
  const kept = movedKm <= SAME_ADDRESS_KM ? start.keeps : undefined;
  const isAtRest = useSettled(point) === point;
  const nearest = usePlaceAt(isAtRest && !kept ? point : null);
  const place = kept ? placeAt(point, kept) : nearest;
  const isOutside = !isWithin(point, bounds);
  const { roughMetres } = start;

  function advice(): ReactNode {
    if (isOutside)
      return <Callout signal="warning" message={t(`places.outside.${purpose}`, { region })} />;
    if (roughMetres && !movedKm)
      return <Callout signal="warning" message={t('places.rough', { metres: roughMetres })} />;
    return (
      <Text centred size="small" weight="medium" style={styles.hint}>
        {kept && movedKm
          ? t('places.pinMoved', { metres: Math.round(movedKm * 1000) })
          : t('places.moveMap')}
      </Text>
    );
  }

  return (
    <>
      <View style={styles.stage}>
        <TownMap
          label={t('places.pinMap')}
          fit={[start.point]}
          circle={roughMetres ? { centre: start.point, radiusKm: roughMetres / 1000 } : null}
          onAim={aim}
        />
        <View style={styles.advice}>{advice()}</View>
        <View aria-hidden style={styles.pin}>
          <PinSymbol kind={purpose} />
        </View>
      </View>
      <Column style={styles.panel}>
        <ScrollView tabIndex={0} aria-live="polite">
          <Heading>{place ? nameOf(place) : t('places.findingAddress')}</Heading>
          {/* The line is held open, so that the map keeps its size while the address changes. */}
          <Text size="small" tone="muted">
            {(place && whereaboutsOf(place)) || ' '}
          </Text>
        </ScrollView>
        <Button
          label={t('places.usePin')}
          disabled={isOutside && purpose === 'pickup'}
          busy={!place}
          onPress={() => place && onPick(place, kept && start.note)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
  advice: { position: 'absolute', top: 12, left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.paper,
  },
  panel: { maxHeight: '40%', padding: GUTTER, borderTopWidth: 1, borderTopColor: colours.divider },
});
