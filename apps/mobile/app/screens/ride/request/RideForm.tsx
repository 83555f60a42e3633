import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { MapWithSheet } from '@/components/MapWithSheet';
import { PlacePicker } from '@/components/PlacePicker';
import { TownMap } from '@/components/TownMap';
import { useEstimateFaresQuery } from '@/store/rides';
import { useRequestRide } from '../useRequestRide';
import { CashAndNote } from './CashAndNote';
import { CustomVehicleSheet } from './CustomVehicleSheet';
import { FareChoice } from './FareChoice';
import { PickupAdvice, STOPS, Stops, type Stop } from './Stops';
import { useRideDraft, type Choices } from './useRideDraft';
import { UsualDestinations } from './UsualDestinations';

export function RideForm({ start }: { start?: Choices }): ReactNode {
  const { t } = useTranslation();
  const draft = useRideDraft(start);
  const { pickup, destination, carClass, customType, customRequest, roughMetres, change } = draft;
  const [choosing, setChoosing] = useState<Stop | 'pin' | 'type'>();
  const close = (): void => setChoosing(undefined);
  const [request, busy] = useRequestRide(draft.discard);
  const fares = useEstimateFaresQuery(
    pickup && destination ? { body: { pickup, destination } } : skipToken,
  );
  const pins = STOPS.flatMap((kind) => (draft[kind] ? { kind, point: draft[kind] } : []));

  function nextStep(): ButtonProps {
    const choose = (what: Stop | 'type'): ButtonProps => ({
      label: t(`ride.choose.${what}`),
      onPress: () => setChoosing(what),
    });
    const isCustom = carClass === 'custom';
    if (!pickup) return choose('pickup');
    if (!destination) return choose('destination');
    if (isCustom && !customType) return choose('type');

    const order = { pickup, destination, carClass, note: draft.note };
    return {
      online: true,
      busy,
      disabled: !fares.currentData,
      label: isCustom
        ? t('ride.requestCustom')
        : t('ride.request', { carClass: t(`common.carClass.${carClass}`) }),
      onPress: () => request(isCustom ? { ...order, customType, customRequest } : order),
    };
  }

  return (
    <>
      <MapWithSheet
        map={<TownMap label={t('ride.map')} pins={pins} line={pins.map(({ point }) => point)} />}
        subject={destination?.address}
        footer={
          <>
            {pickup && destination && <CashAndNote draft={draft} />}
            <Button {...nextStep()} />
          </>
        }
      >
        <Stops draft={draft} onChoose={setChoosing} />
        <PickupAdvice draft={draft} onMovePin={() => setChoosing('pin')} />
        {pickup && !destination && <UsualDestinations draft={draft} />}
        {pickup && destination && (
          <Loaded query={fares} rows={4} rowHeight={52}>
            {({ items }) => (
              <FareChoice fares={items} draft={draft} onCustom={() => setChoosing('type')} />
            )}
          </Loaded>
        )}
      </MapWithSheet>
      <PlacePicker
        open={choosing === 'pickup' || choosing === 'pin'}
        onClose={close}
        title={t('ride.pickup')}
        value={pickup}
        startPin={choosing === 'pin' && pickup ? { point: pickup, roughMetres } : undefined}
        onPick={(place, placeNote) => change({ pickup: place, placeNote })}
      />
      <PlacePicker
        open={choosing === 'destination'}
        onClose={close}
        title={t('ride.destination')}
        purpose="destination"
        value={destination}
        onPick={(place) => change({ destination: place })}
      />
      <CustomVehicleSheet open={choosing === 'type'} onClose={close} draft={draft} />
    </>
  );
}
