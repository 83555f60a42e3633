import { OFFLINE_AFTER_SILENCE } from '@dlt/domain/dispatch';
import { MINUTE } from '@dlt/domain/time';
import type { TripRow } from '../../db/schema/trips';
import type { LocalFormats } from '../../region/formats';
import type { Notice } from '../notifications/notify';

// It names no place, as it stays in the inbox of a driver who never took the ride.
export const offerNotice = (ride: TripRow, { en, es }: LocalFormats): Notice => ({
  type: 'ride_offer',
  title: { en: 'New ride offer', es: 'Nueva oferta de viaje' },
  body: {
    en: `Estimated fare: ${en.money(ride.quote)}.`,
    es: `Tarifa estimada: ${es.money(ride.quote)}.`,
  },
  tripId: ride.id,
  link: '/dashboard',
});

const SILENT_MINUTES = OFFLINE_AFTER_SILENCE / MINUTE;

export const setOfflineNotice: Notice = {
  type: 'set_offline',
  title: { en: 'You are now offline', es: 'Ahora estás inactivo' },
  body: {
    en: `Your phone sent no position for ${SILENT_MINUTES} minutes. Go online again to get offers.`,
    es: `Tu teléfono no ha enviado su posición en ${SILENT_MINUTES} minutos. Actívate de nuevo para recibir ofertas.`,
  },
  link: '/dashboard',
};
