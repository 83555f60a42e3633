import type { Trip } from '@dlt/domain/contract/trips';
import { BEFORE_PICKUP } from '@dlt/domain/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { useConfirmPickupMutation } from '@/store/trips';

export function PickupCode({
  trip: { id, status, pickupCheck, pickupCode },
}: {
  trip: Trip;
}): ReactNode {
  const { t } = useTranslation();
  const [confirmPickup, { isLoading }] = useConfirmPickupMutation();
  if (!BEFORE_PICKUP.includes(status)) return null;

  if (pickupCheck === 'locked')
    return (
      <Callout
        signal="warning"
        icon="lock-closed-outline"
        title={t('tracking.code.lockedTitle')}
        message={t('tracking.code.locked')}
      >
        <Button
          online
          variant="outlined"
          label={t('tracking.code.confirm')}
          busy={isLoading}
          onPress={() => confirmPickup({ params: { id } }).unwrap().catch(announceFailure)}
        />
      </Callout>
    );

  return (
    pickupCheck === 'required' && (
      <Card highlighted>
        <Row wrap>
          <Column gap={0} grow style={{ flexBasis: scalable(130) }}>
            <Text weight="semibold">{t('tracking.code.title')}</Text>
            <Text size="caption" tone="muted">
              {t('tracking.code.help')}
            </Text>
          </Column>
          <Text size="display" weight="bold" style={{ letterSpacing: 5 }}>
            {pickupCode}
          </Text>
        </Row>
      </Card>
    )
  );
}
