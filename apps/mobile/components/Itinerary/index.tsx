import type { Place } from '@dlt/domain/contract/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { nameOf, whereaboutsOf } from '@/utils/places';

interface ItineraryProps {
  from: Place | null;
  /** A ride's destination, or a lesson's drop-off. */
  to: Place | null;
}

export function Itinerary({ from, to }: ItineraryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={10}>
      {from && <Stop icon="location-outline" caption={t('trips.pickup')} place={from} />}
      {to && <Stop icon="flag-outline" caption={t('job.dropOff')} place={to} />}
    </Column>
  );
}

interface StopProps {
  icon: IconName;
  caption: string;
  place: Place;
}

function Stop({ icon, caption, place }: StopProps): ReactNode {
  const whereabouts = whereaboutsOf(place);
  return (
    <Row gap={12}>
      <Icon name={icon} size={22} />
      <Column gap={0} grow>
        <Text size="caption" tone="muted">
          {caption}
        </Text>
        <Text weight="medium">{nameOf(place)}</Text>
        {whereabouts ? (
          <Text size="small" tone="muted">
            {whereabouts}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
