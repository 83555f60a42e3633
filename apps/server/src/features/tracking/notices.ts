import { LATE_MINUTES, NEAR_MINUTES } from '@dlt/domain/eta';
import type { TripRow } from '../../db/schema/trips';
import type { Notice } from '../notifications/notify';

const WHO = {
  lesson: { en: 'Your instructor', es: 'Tu instructor' },
  ride: { en: 'Your driver', es: 'Tu conductor' },
};

const about = ({ id, status }: TripRow): Pick<Notice, 'topic' | 'tripId' | 'link'> => ({
  topic: 'trips',
  tripId: id,
  link: status === 'confirmed' ? `/trip/${id}` : `/tracking/${id}`,
});

export const nearlyThere = (trip: TripRow): Notice => ({
  ...about(trip),
  type: 'nearly_there',
  title: {
    en: `${WHO[trip.kind].en} is about ${NEAR_MINUTES} minutes away`,
    es: `${WHO[trip.kind].es} está a unos ${NEAR_MINUTES} minutos`,
  },
  body: { en: 'Time to head for the pickup.', es: 'Es hora de ir al punto de recogida.' },
});

export const runningLate = (trip: TripRow): Notice => ({
  ...about(trip),
  type: 'running_late',
  title: {
    en: `${WHO[trip.kind].en} is running late`,
    es: `${WHO[trip.kind].es} va con retraso`,
  },
  body:
    trip.status === 'confirmed'
      ? {
          en: 'They have not set off yet. You can call them from the booking.',
          es: 'Todavía no ha salido. Puedes llamarle desde la reserva.',
        }
      : {
          en: `They will be more than ${LATE_MINUTES} minutes behind. The map shows where they are.`,
          es: `Llegará con más de ${LATE_MINUTES} minutos de retraso. El mapa muestra dónde está.`,
        },
});
