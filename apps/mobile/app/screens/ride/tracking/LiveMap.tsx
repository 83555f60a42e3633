import type { Trip } from '@dlt/domain/contract/trips';
import { ABOARD, BEFORE_PICKUP } from '@dlt/domain/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TownMap, type MapPin } from '@/components/TownMap';
import { useMyPosition } from '@/hooks/useMyPosition';
import { lastStopOf } from '@/utils/trips';
import { useLive } from './useLive';

export function LiveMap({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const car = useLive(trip.id, 'position');
  const me = useMyPosition().position;
  const { status, pickup } = trip;
  const lastStop = lastStopOf(trip);

  const pins: MapPin[] = [];
  const isPickupBehind = ABOARD.includes(status) && lastStop;
  if (pickup && !isPickupBehind) pins.push({ kind: 'pickup', point: pickup });
  if (lastStop && !BEFORE_PICKUP.includes(status))
    pins.push({ kind: 'destination', point: lastStop });

  const points = pins.map(({ point }) => point);

  return (
    <TownMap
      label={t('tracking.map')}
      car={car}
      pins={pins}
      line={points}
      me={ABOARD.includes(status) ? null : me}
      fit={car ? [...points, car] : points}
    />
  );
}
