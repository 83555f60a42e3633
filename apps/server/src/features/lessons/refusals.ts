import type { Localized } from '@dlt/domain/language';
import { FREE_CHANGE_HOURS } from '@dlt/domain/lifecycle';
import type { Obstacle } from '@dlt/domain/starts';
import { Refusal } from '../../http/refusal';
import type { LocalFormats } from '../../region/formats';
import type { Terms } from './instructorQueries';

export function refusalFor(obstacle: Obstacle, { noticeHours }: Terms): Refusal {
  const reasons: Record<Obstacle, Localized & { status: number }> = {
    slot_taken: { status: 409, en: 'Slot just taken', es: 'Esa hora se acaba de reservar' },
    not_open: {
      status: 409,
      en: 'The instructor is not free for all of that time.',
      es: 'El instructor no está libre durante todo ese tiempo.',
    },
    learner_busy: {
      status: 409,
      en: 'You already have a lesson at that time.',
      es: 'Ya tienes una clase a esa hora.',
    },
    unreachable: {
      status: 409,
      en: 'That leaves the instructor too little time to get between lessons.',
      es: 'Así el instructor no tiene tiempo de llegar de una clase a otra.',
    },
    off_quarter_hour: {
      status: 422,
      en: 'A lesson starts on a quarter hour, such as 10:00 or 10:15.',
      es: 'Las clases empiezan en un cuarto de hora, como las 10:00 o las 10:15.',
    },
    too_soon: {
      status: 422,
      en: `This instructor needs ${noticeHours} hours' notice.`,
      es: `Este instructor necesita ${noticeHours} horas de antelación.`,
    },
    documents_expire: {
      status: 422,
      en: "The instructor's documents must be renewed before that date can be booked.",
      es: 'El instructor debe renovar sus documentos para poder reservar esa fecha.',
    },
  };
  const { status, ...text } = reasons[obstacle];
  return new Refusal(status, obstacle, text);
}

export const outsideServiceArea = (field: string): Refusal =>
  new Refusal(
    422,
    'outside_service_area',
    {
      en: 'That place is outside the area that this instructor covers.',
      es: 'Ese lugar está fuera de la zona que cubre este instructor.',
    },
    { field },
  );

export const priceChanged = (priceCash: number, { en, es }: LocalFormats): Refusal =>
  new Refusal(
    409,
    'price_changed',
    {
      en: `The price is now ${en.money(priceCash)}. Confirm again to accept it.`,
      es: `El precio es ahora ${es.money(priceCash)}. Confirma de nuevo para aceptarlo.`,
    },
    { priceCash },
  );

export const tooManyUnanswered = (limit: number): Refusal =>
  new Refusal(422, 'too_many_unanswered', {
    en: `You have ${limit} requests waiting for an answer. Wait for one, or cancel one.`,
    es: `Tienes ${limit} solicitudes sin responder. Espera una respuesta o cancela una.`,
  });

export const ownLesson = (): Refusal =>
  new Refusal(422, 'own_lesson', {
    en: 'You cannot book a lesson with yourself.',
    es: 'No puedes reservar una clase contigo.',
  });

export const tooLateToMove = (): Refusal =>
  new Refusal(422, 'too_late_to_move', {
    en: `A lesson can be moved until ${FREE_CHANGE_HOURS} hours before it starts.`,
    es: `Una clase se puede cambiar hasta ${FREE_CHANGE_HOURS} horas antes de empezar.`,
  });

export const noLongerChangeable = (): Refusal =>
  new Refusal(409, 'no_longer_changeable', {
    en: 'This lesson is under way or over, so it can no longer be changed.',
    es: 'Esta clase está en marcha o ha terminado, así que ya no se puede cambiar.',
  });

export const badDates = (maxDays: number): Refusal =>
  new Refusal(
    422,
    'bad_dates',
    {
      en: `Ask for 1 to ${maxDays} days, with the earlier date first.`,
      es: `Pide de 1 a ${maxDays} días, con la fecha más temprana primero.`,
    },
    { field: 'to' },
  );

/** The same for an unknown id, so it tells nobody who has applied or lapsed. */
export const notListed = (): Refusal =>
  new Refusal(404, 'not_found', {
    en: 'This instructor is not taking bookings. Choose another from the list.',
    es: 'Este instructor no acepta reservas. Elige otro de la lista.',
  });
