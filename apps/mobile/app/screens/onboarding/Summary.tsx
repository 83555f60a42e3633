import { typedAmount } from '@dlt/domain/typedAmount';
import { uploadPath } from '@dlt/domain/urls';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Photo } from '@/components/Photo';
import { colours, radii } from '@/constants/theme';
import { useMe, useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import type { Step } from './steps';
import type { InApplication } from './typedApplication';

interface SummaryProps extends InApplication {
  steps: Step[];
  onOpen: (step: Step) => void;
}

/** All that was entered, each part leading back to its step. */
export function Summary({ control, steps, onOpen }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const typed = useWatch({ control });
  const { kind, vehicle } = typed;
  const teaching = typed.kind === 'instructor' ? typed : undefined;
  const photos: Partial<Record<Step, string>> = typed.photos ?? {};
  const price = typedAmount(useRegion().currency).safeParse(teaching?.hourlyPrice).data;
  const until = (date?: string): string | undefined =>
    date && t('onboarding.until', { date: formats.date(date) });

  const facts: Partial<Record<Step, unknown[]>> = {
    role: [kind && t(`onboarding.kind.${kind}`)],
    portrait: [useMe().name],
    licence: [typed.licenceNo, until(typed.licenceExpires)],
    certificate: [
      teaching?.certificateNo,
      until(teaching?.certificateExpires),
      price && t('onboarding.perHour', { price: formats.money(price) }),
    ],
    insurance: [until(typed.insuranceExpires)],
    vehicle: [
      `${vehicle?.make} ${vehicle?.model}`,
      vehicle?.colour,
      vehicle?.plate,
      vehicle?.carClass && t(`common.carClass.${vehicle.carClass}`),
      teaching?.transmission && t(`common.transmission.${teaching.transmission}`),
    ],
  };

  return steps.map(
    (step) =>
      facts[step] && (
        <Card key={step} onPress={() => onOpen(step)} style={styles.part}>
          <ListRow
            title={t(`onboarding.part.${step}`)}
            detail={facts[step].filter(Boolean).join(' · ')}
            accessory={
              <Row>
                {photos[step] ? (
                  <Photo path={uploadPath(photos[step])} alt="" style={styles.thumbnail} />
                ) : null}
                <Icon name="chevron-forward" size={18} colour={colours.faint} />
              </Row>
            }
          />
        </Card>
      ),
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: 4 },
  thumbnail: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colours.fill },
});
