import type { Approach } from '@dlt/domain/travel';
import type { TripRow } from '../../db/schema/trips';
import type { LocalFormats } from '../../region/formats';
import type { Notice } from '../notifications/notify';

const ADVICE = {
  first: {
    en: 'This is timed from the middle of your area; the Dashboard times it from where you are.',
    es: 'Está calculado desde el centro de tu zona; el Panel lo calcula desde donde estás.',
  },
  later: { en: 'Mark it En route as you leave.', es: 'Márcala En camino al salir.' },
};

export function timeToLeave(
  { id, customerId, startsAt }: TripRow,
  approach: Approach,
  { en, es }: LocalFormats,
): Notice {
  const leaveBy = approach.leaveBy ?? startsAt;
  const advice = approach.isFirstDrive ? ADVICE.first : ADVICE.later;
  return {
    type: 'leave_reminder',
    topic: 'reminders',
    tripId: id,
    aboutUserId: customerId,
    link: '/dashboard',
    title: { en: `Leave by ${en.time(leaveBy)}`, es: `Sal antes de las ${es.time(leaveBy)}` },
    body: {
      en: `Your next lesson starts at ${en.time(startsAt)}. ${advice.en}`,
      es: `Tu próxima clase empieza a las ${es.time(startsAt)}. ${advice.es}`,
    },
  };
}
