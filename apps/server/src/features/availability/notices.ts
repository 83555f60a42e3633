import type { TripRow } from '../../db/schema/trips';
import type { LocalFormats } from '../../region/formats';
import type { Notice } from '../notifications/notify';

export function timeToLeave(
  { id, customerId, startsAt }: TripRow,
  leaveBy: Date | null | undefined,
  { en, es }: LocalFormats,
): Notice {
  return {
    type: 'leave_reminder',
    topic: 'reminders',
    tripId: id,
    aboutUserId: customerId,
    link: '/dashboard',
    title: leaveBy
      ? { en: `Leave by ${en.time(leaveBy)}`, es: `Sal antes de las ${es.time(leaveBy)}` }
      : { en: 'Time to set off', es: 'Es hora de salir' },
    body: {
      en: `Your next lesson starts at ${en.time(startsAt)}. Mark it En route as you leave.`,
      es: `Tu próxima clase empieza a las ${es.time(startsAt)}. Márcala En camino al salir.`,
    },
  };
}
