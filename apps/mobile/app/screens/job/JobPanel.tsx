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

  return (
    <MapWithSheet map={<JobMap trip={trip} />} footer={<NextStep trip={trip} />}>
      {UNDER_WAY.includes(trip.status) && <LocationHelp purpose="work" />}
      <Column gap={6}>
        <Row wrap justify="space-between">
          <Heading size="title" numberOfLines={2}>
            {trip.customer?.name}
          </Heading>
          <Text weight="semibold">
            {trip.kind === 'ride'
              ? t('job.estimate', { amount: money(trip.fareEstimate) })
              : money(trip.priceCash)}
          </Text>
        </Row>
        <Row wrap>
          <StatusBadge kind={trip.kind} status={trip.status} />
          <JobClock trip={trip} />
        </Row>
      </Column>
      <Contact place={nextStopOf(trip)} phone={trip.customer?.phone} />
      <Itinerary
        from={nextStopOf(trip) === trip.pickup ? trip.pickup : null}
        to={lastStopOf(trip)}
      />
      {notes ? <Callout icon="chatbox-outline" message={notes} /> : null}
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
  const dropOff = lastStopOf(trip);
  const pins = [
    trip.pickup && ({ kind: 'pickup', point: trip.pickup } as const),
    dropOff && ({ kind: 'destination', point: dropOff } as const),
    customer && ({ kind: 'person', point: customer } as const),
  ];

  return (
    <TownMap
      label={t(customer ? 'job.map.withCustomer' : 'job.map.job')}
      car={car}
      pins={pins.filter((pin) => !!pin)}
      fit={[car, nextStopOf(trip), customer].filter((point) => !!point)}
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
