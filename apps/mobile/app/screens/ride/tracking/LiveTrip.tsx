import type { Trip } from '@dlt/domain/contract/trips';
import { mayMove } from '@dlt/domain/lifecycle';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { CancelTripSheet } from '@/components/CancelTripSheet';
import { CashLine } from '@/components/CashLine';
import { Itinerary } from '@/components/Itinerary';
import { Row, Rule } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { MapWithSheet } from '@/components/MapWithSheet';
import { NotificationHelp } from '@/components/NotificationHelp';
import { ProviderCard } from '@/components/ProviderCard';
import { Screen } from '@/components/Screen';
import { ShareTrip } from '@/components/ShareTrip';
import { dial } from '@/device/dial';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';
import { lastStopOf } from '@/utils/trips';
import { DetailsButton } from './DetailsButton';
import { LiveMap } from './LiveMap';
import { PickupCode } from './PickupCode';
import { Progress } from './Progress';
import { SeeMeSwitch } from './SeeMeSwitch';
import { useLive } from './useLive';

/** The car matters most here, so the sheet leaves it half of the screen. */
const SHEET_SHARE = 0.5;

/** On a screen narrower than this, the three actions fit one row only without their icons. */
const NARROW = 370;
const TIGHT = { icon: undefined, style: { paddingHorizontal: 6 } };

export function LiveTrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const liveStatus = useLive(trip.id, 'status');

  useEffect(() => {
    if (liveStatus && liveStatus !== trip.status) dispatch(api.util.invalidateTags(['Trips']));
  }, [dispatch, liveStatus, trip.status]);

  return (
    <Screen
      bleed
      title={t(`tracking.title.${trip.kind}`)}
      right={<DetailsButton tripId={trip.id} />}
    >
      <MapWithSheet
        map={<LiveMap trip={trip} />}
        footer={<Actions trip={trip} />}
        share={SHEET_SHARE}
        subject={trip.status}
      >
        <Progress trip={trip} />
        {trip.provider && <Rule />}
        <ProviderCard provider={trip.provider} />
        <PickupCode trip={trip} />
        <SeeMeSwitch trip={trip} />
        <Rule />
        <Itinerary from={trip.pickup} to={lastStopOf(trip)} />
        {trip.note ? (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('tracking.yourNote')}
            detail={trip.note}
          />
        ) : null}
        <CashLine trip={trip} />
        <NotificationHelp />
      </MapWithSheet>
    </Screen>
  );
}

function Actions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const fit = useWindowDimensions().width < NARROW && TIGHT;
  const phone = trip.provider?.phone;

  return (
    <Row wrap>
      {phone ? (
        <Button
          grow
          icon="call-outline"
          label={t('common.call')}
          onPress={() => dial(phone)}
          {...fit}
        />
      ) : null}
      <ShareTrip grow tripId={trip.id} {...fit} />
      {mayMove(trip, 'cancelled', 'customer') && (
        <>
          <Button
            grow
            online
            variant="quietDanger"
            label={t('common.cancel')}
            onPress={() => setCancelling(true)}
          />
          <CancelTripSheet trip={trip} open={cancelling} onClose={() => setCancelling(false)} />
        </>
      )}
    </Row>
  );
}
