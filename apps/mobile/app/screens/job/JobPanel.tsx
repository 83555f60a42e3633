import type { Trip } from '@dlt/domain/contract/trips';
import type { Place } from '@dlt/domain/contract/values';
import { ABOARD, BEFORE_PICKUP, UNDER_WAY } from '@dlt/domain/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Itinerary } from '@/components/Itinerary';
import { Column, Row } from '@/components/Layout';
import { LocationHelp } from '@/components/LocationHelp';
import { MapWithSheet } from '@/components/MapWithSheet';
import { StatusBadge } from '@/components/StatusBadge';
import { Heading, Text } from '@/components/Text';
import { TownMap } from '@/components/TownMap';
import { dial } from '@/device/dial';
import { PING_INTERVAL } from '@/device/location/shared';
import { navigateTo } from '@/device/navigateTo';
import { useFormats } from '@/hooks/useFormats';
import { useMyPosition } from '@/hooks/useMyPosition';
import { useGetCustomerLocationQuery } from '@/store/trips';
import { lastStopOf } from '@/utils/trips';
import { JobClock } from './JobClock';
import { NextStep } from './NextStep';
import { OtherSteps } from './OtherSteps';

const nextStopOf = (trip: Trip): Place | null =>
  (ABOARD.includes(trip.status) && lastStopOf(trip)) || trip.pickup;

/** A ride or a lesson, as its provider works through it. */
export function JobPanel({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const notes = [trip.note, trip.kind === 'ride' && trip.customRequest].filter(Boolean).join('\n');
  const nextStop = nextStopOf(trip);
  const lastStop = lastStopOf(trip);
  const isPickupNext = nextStop === trip.pickup;

  return (
    <MapWithSheet
      map={<JobMap trip={trip} />}
      footer={<NextStep trip={trip} />}
      subject={trip.status}
    >
      {UNDER_WAY.includes(trip.status) && <LocationHelp purpose="work" />}
      <Column gap={6}>
        <Heading size="title" numberOfLines={1}>
          {trip.customer?.name}
        </Heading>
        <Row wrap>
          <StatusBadge kind={trip.kind} status={trip.status} />
          <JobClock trip={trip} />
          <Text weight="semibold" style={{ marginLeft: 'auto' }}>
            {trip.kind === 'ride'
              ? t('job.estimate', { amount: money(trip.fareEstimate) })
              : money(trip.priceCash)}
          </Text>
        </Row>
      </Column>
      <Itinerary from={isPickupNext ? nextStop : null} to={isPickupNext ? null : nextStop} />
      <Contact place={nextStop} phone={trip.customer?.phone} />
      {notes ? <Callout icon="chatbox-outline" message={notes} /> : null}
      {isPickupNext && lastStop && <Itinerary from={null} to={lastStop} />}
      <OtherSteps trip={trip} />
    </MapWithSheet>
  );
}

function JobMap({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const car = useMyPosition(PING_INTERVAL).position;
  const customer = useGetCustomerLocationQuery(
    { params: { id: trip.id }, query: {} },
    {
      skip: !BEFORE_PICKUP.includes(trip.status),
    },
  ).currentData?.position;
  const nextStop = nextStopOf(trip);
  const dropOff = lastStopOf(trip);
  const pins = [
    nextStop === trip.pickup && trip.pickup && ({ kind: 'pickup', point: trip.pickup } as const),
    dropOff && ({ kind: 'destination', point: dropOff } as const),
    customer && ({ kind: 'person', point: customer } as const),
  ];

  return (
    <TownMap
      label={t(customer ? 'job.map.withCustomer' : 'job.map.job')}
      car={car}
      pins={pins.filter((pin) => !!pin)}
      fit={[car, nextStop, customer].filter((point) => !!point)}
    />
  );
}

function Contact({ place, phone }: { place: Place | null; phone?: string | null }): ReactNode {
  const { t } = useTranslation();
  const explain = (): void => announce({ signal: 'warning', message: t('job.noNavigationApp') });
  return (
    <Row wrap>
      {place && (
        <Button
          grow
          variant="outlined"
          icon="navigate-outline"
          label={t('job.navigate')}
          onPress={() => navigateTo(place).catch(explain)}
        />
      )}
      {phone ? (
        <Button
          grow
          variant="outlined"
          icon="call-outline"
          label={t('common.call')}
          onPress={() => dial(phone)}
        />
      ) : null}
    </Row>
  );
}
