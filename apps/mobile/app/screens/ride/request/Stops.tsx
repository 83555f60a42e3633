import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { LocationHelp } from '@/components/LocationHelp';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours, radii } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { nameOf } from '@/utils/places';
import type { RideDraft } from './useRideDraft';

export const STOPS = ['pickup', 'destination'] as const;
export type Stop = (typeof STOPS)[number];

export function Stops({
  draft,
  onChoose,
}: {
  draft: RideDraft;
  onChoose: (stop: Stop) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {STOPS.map((stop) => {
        const place = draft[stop];
        const unset =
          stop === 'pickup' && draft.locating ? t('places.locating') : t(`ride.unset.${stop}`);
        const shown = place ? nameOf(place) : unset;
        return (
          <Tappable
            key={stop}
            aria-label={`${t(`ride.${stop}`)}: ${shown}`}
            onPress={() => onChoose(stop)}
          >
            <Row gap={12}>
              <View style={[styles.mark, stop === 'pickup' && styles.round]} />
              <Row grow style={[styles.words, stop === 'destination' && styles.ruled]}>
                <Text grow weight="medium" tone={place ? 'ink' : 'muted'}>
                  {shown}
                </Text>
                <Icon
                  name={place ? 'create-outline' : 'search-outline'}
                  size={18}
                  colour={colours.faint}
                />
              </Row>
            </Row>
          </Tappable>
        );
      })}
    </Card>
  );
}

/** Why the pickup has to be chosen, or checked, by hand. */
export function PickupAdvice({
  draft,
  onMovePin,
}: {
  draft: RideDraft;
  onMovePin: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name: region } = useRegion();
  if (draft.roughMetres)
    return (
      <Callout signal="warning" message={t('places.rough', { metres: draft.roughMetres })}>
        <Button variant="outlined" label={t('places.movePin')} onPress={onMovePin} />
      </Callout>
    );
  if (draft.pickup) return null;
  return draft.isOutOfTown ? (
    <Callout message={t('places.youAreOutside', { region })} />
  ) : (
    <LocationHelp purpose="pickup" />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  mark: { width: 12, height: 12, borderWidth: 3.5, borderColor: colours.ink, borderRadius: 2 },
  round: { borderRadius: radii.pill },
  words: { paddingVertical: 13 },
  ruled: { borderTopWidth: 1, borderTopColor: colours.divider },
});
