import type { Offer } from '@dlt/domain/contract/rides';
import { between, SECOND } from '@dlt/domain/time';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/Badge';
import { announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Itinerary } from '@/components/Itinerary';
import { Column, Row, Rule } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { haptics } from '@/device/haptics';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useAcceptOfferMutation, useDeclineOfferMutation } from '@/store/offers';
import { Countdown } from './Countdown';
import { useShowDashboard } from './useShowDashboard';

/** Past this share of the screen the details scroll, so that large text leaves Accept in view. */
const DETAILS_SHARE = 0.52;

export function OfferSheet({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const maxHeight = useWindowDimensions().height * DETAILS_SHARE;
  const showDashboard = useShowDashboard();
  const [acceptOffer, accepting] = useAcceptOfferMutation();
  const [declineOffer, declining] = useDeclineOfferMutation();
  const secondsLeft = Math.ceil(between(useNow(SECOND), new Date(offer.expiresAt)) / SECOND);
  const thisOffer = { params: { id: offer.id } };
  useEffect(() => haptics.attention(), []);

  function showJob(): void {
    haptics.success();
    showDashboard();
  }
  const accept = (): unknown => acceptOffer(thisOffer).unwrap().then(showJob, announceFailure);
  const decline = (): unknown => declineOffer(thisOffer).unwrap().catch(announceFailure);

  return (
    <Sheet
      firm
      open={secondsLeft > 0 && !accepting.isSuccess && !declining.isSuccess}
      onClose={decline}
      title={t('job.offer.title')}
      footer={
        <Row wrap>
          <Button
            grow
            online
            variant="outlined"
            label={t('common.decline')}
            busy={declining.isLoading}
            onPress={decline}
          />
          <Button
            grow
            online
            label={t('common.accept')}
            busy={accepting.isLoading}
            onPress={accept}
            style={{ flexGrow: 4 }}
          />
        </Row>
      }
    >
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        style={{ maxHeight }}
        contentContainerStyle={{ gap: 12 }}
      >
        <Row>
          <Column gap={2} grow>
            <Text size="display" weight="bold">
              {money(offer.fareEstimate)}
            </Text>
            <Text size="small" tone="muted">
              {t('job.offer.estimate')}
            </Text>
          </Column>
          <Countdown secondsLeft={secondsLeft} />
        </Row>
        <Row wrap gap={6}>
          <Badge
            signal="accent"
            icon="navigate-outline"
            label={t('job.offer.away', { distance: t('common.km', { km: offer.pickupKm }) })}
          />
          <Badge
            icon="car-outline"
            label={t('job.offer.ride', {
              distance: t('common.km', { km: offer.km }),
              time: t('common.minutes', { count: Math.ceil(offer.minutes) }),
            })}
          />
          {offer.customType && (
            <Badge signal="warning" label={t(`common.customType.${offer.customType}`)} />
          )}
        </Row>
        <Rule />
        <Itinerary from={offer.pickup} to={offer.destination} />
        {offer.customRequest ? (
          <Callout icon="chatbox-outline" message={offer.customRequest} />
        ) : null}
      </ScrollView>
    </Sheet>
  );
}
