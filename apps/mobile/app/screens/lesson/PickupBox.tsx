import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceBox } from '@/components/Form/PlaceBox';
import type { Booking } from './useBooking';

export function PickupBox({ booking, error }: { booking: Booking; error?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PlaceBox
      label={t('trips.pickup')}
      hint={booking.pickup ? undefined : t('booking.pickupNeeded')}
      error={error}
      value={booking.pickup}
      onChange={(pickup, itsNote) =>
        booking.choose({
          pickup,
          placesChanged: true,
          ...(!booking.noteTyped && { note: itsNote ?? '' }),
        })
      }
    />
  );
}
