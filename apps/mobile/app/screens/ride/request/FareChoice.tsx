import type { Fare } from '@dlt/domain/contract/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { haptics } from '@/device/haptics';
import { useFormats } from '@/hooks/useFormats';
import { CarPicture } from '../CarPicture';
import type { RideDraft } from './useRideDraft';

interface FareChoiceProps {
  fares: Fare[];
  draft: RideDraft;
  onCustom: () => void;
}

export function FareChoice({ fares, draft, onCustom }: FareChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [drive] = fares;

  function choose({ carClass }: Fare): void {
    haptics.tap();
    draft.change({ carClass });
    if (carClass === 'custom') onCustom();
  }

  return (
    <Column gap={6}>
      {drive && (
        <Text centred size="caption" tone="muted">
          {t('ride.drive', { km: drive.km, minutes: Math.max(1, Math.round(drive.minutes)) })}
        </Text>
      )}
      <Column gap={0} role="radiogroup" aria-label={t('ride.carClass')}>
        {fares.map((fare) => {
          const { carClass } = fare;
          const chosen = carClass === draft.carClass;
          return (
            <Card
              key={carClass}
              role="radio"
              aria-checked={chosen}
              highlighted={chosen}
              onPress={() => choose(fare)}
              style={[styles.fare, !chosen && styles.unchosen]}
            >
              <Row wrap gap={10}>
                <CarPicture kind={carClass} width={68} />
                <Column gap={0} style={styles.words}>
                  <Text weight="semibold">{t(`common.carClass.${carClass}`)}</Text>
                  <Text size="caption" tone="muted">
                    {carClass === 'custom' && draft.customType
                      ? t(`common.customType.${draft.customType}`)
                      : t(`ride.about.${carClass}`)}
                  </Text>
                </Column>
                <Text weight="bold">{money(fare.fareEstimate)}</Text>
              </Row>
            </Card>
          );
        })}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fare: { paddingVertical: 9, paddingLeft: 8 },
  unchosen: { borderColor: 'transparent' },
  words: { flexGrow: 1, flexBasis: scalable(84) },
});
