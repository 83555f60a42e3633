import type { EndCause, TripKind, TripStatus } from '@dlt/domain/contract/trips';
import type { Localized } from '@dlt/domain/language';
import type { TripRow } from '../../db/schema/trips';
import type { LocalFormats } from '../../region/formats';
import type { Notice } from '../notifications/notify';

type Wording = Pick<Notice, 'title' | 'body'>;

interface Facts extends LocalFormats {
  before: TripRow;
  trip: TripRow;
  /** Of the other side. */
  name: string;
}

const CAUSES: Record<EndCause, Localized> = {
  no_show: { en: 'Nobody came to the pickup.', es: 'Nadie acudió a la recogida.' },
  unanswered: { en: 'It was not answered in time.', es: 'No se respondió a tiempo.' },
  not_held: { en: 'It was never started or recorded.', es: 'No se inició ni se registró.' },
  overdue: { en: 'It was left open too long.', es: 'Pasó demasiado tiempo sin cerrarse.' },
  operator: { en: 'The operator closed it.', es: 'El cierre lo hizo el operador.' },
  account_deleted: {
    en: 'The other person has deleted their account.',
    es: 'La otra persona ha eliminado su cuenta.',
  },
  verification_withdrawn: {
    en: 'The instructor is no longer verified.',
    es: 'El instructor ya no está verificado.',
  },
};

const TITLES = {
  onTheWay: {
    lesson: { en: 'Your instructor is on the way', es: 'Tu instructor va de camino' },
    ride: { en: 'Your driver is on the way', es: 'Tu conductor va de camino' },
  },
  arrived: {
    lesson: { en: 'Your instructor has arrived', es: 'Tu instructor ha llegado' },
    ride: { en: 'Your driver has arrived', es: 'Tu conductor ha llegado' },
  },
  started: {
    lesson: { en: 'Lesson started', es: 'Clase iniciada' },
    ride: { en: 'Ride started', es: 'Viaje iniciado' },
  },
  completed: {
    lesson: { en: 'Lesson completed', es: 'Clase terminada' },
    ride: { en: 'Ride completed', es: 'Viaje terminado' },
  },
  cancelled: {
    lesson: { en: 'Lesson cancelled', es: 'Clase cancelada' },
    ride: { en: 'Ride cancelled', es: 'Viaje cancelado' },
  },
} satisfies Record<string, Record<TripKind, Localized>>;

function sentences(...parts: (Localized | false | null)[]): Localized {
  const said = parts.filter((part) => !!part);
  return { en: said.map(({ en }) => en).join(' '), es: said.map(({ es }) => es).join(' ') };
}

const lessonTime = ({ trip, en, es }: Facts): Localized | false =>
  trip.kind === 'lesson' && {
    en: `${en.dayAndTime(trip.startsAt)}.`,
    es: `${es.dayAndTime(trip.startsAt)}.`,
  };

const why = ({ trip: { endCause, cancelReason } }: Facts, byChoice: Localized | null): Localized =>
  sentences(
    endCause ? CAUSES[endCause] : byChoice,
    !!cancelReason && { en: `Reason: ${cancelReason}`, es: `Motivo: ${cancelReason}` },
  );

function whoAndCar({ name, trip: { vehicle } }: Facts): Localized {
  const car = vehicle ? [vehicle.plate, `${vehicle.colour} ${vehicle.make} ${vehicle.model}`] : [];
  const text = [...car, name].join(' · ');
  return { en: text, es: text };
}

function cash({ trip: { cashDue, cashReceived }, en, es }: Facts): Localized {
  if (cashDue === null)
    return { en: 'The fare is still to be recorded.', es: 'Falta registrar la tarifa.' };
  return sentences(
    { en: `Cash due: ${en.money(cashDue)}.`, es: `A pagar en efectivo: ${es.money(cashDue)}.` },
    cashReceived !== null && {
      en: `Received: ${en.money(cashReceived)}.`,
      es: `Recibido: ${es.money(cashReceived)}.`,
    },
  );
}

const aboutTheCar =
  (titles: Record<TripKind, Localized>) =>
  (facts: Facts): Wording => ({ title: titles[facts.trip.kind], body: whoAndCar(facts) });

const WORDINGS: Record<Exclude<TripStatus, 'requested'>, (facts: Facts) => Wording> = {
  confirmed: (facts) => ({
    title:
      facts.before.status === 'requested'
        ? { en: 'Lesson confirmed', es: 'Clase confirmada' }
        : { en: 'Not on the way yet', es: 'Aún no va de camino' },
    body: sentences(lessonTime(facts), {
      en: `Your lesson with ${facts.name} is booked.`,
      es: `Tu clase con ${facts.name} está reservada.`,
    }),
  }),
  declined: (facts) => ({
    title: { en: 'Lesson request declined', es: 'Solicitud de clase rechazada' },
    body: sentences(
      lessonTime(facts),
      why(facts, { en: `${facts.name} cannot take it.`, es: `${facts.name} no puede darla.` }),
    ),
  }),
  searching: (facts) => ({
    title: { en: 'Finding you another driver', es: 'Buscando otro conductor' },
    body: why(facts, {
      en: 'Your driver had to cancel.',
      es: 'Tu conductor ha tenido que cancelar.',
    }),
  }),
  no_driver: () => ({
    title: { en: 'No driver found', es: 'No hemos encontrado conductor' },
    body: {
      en: 'Nobody nearby could take your ride. Try again, or choose another class.',
      es: 'Nadie cerca ha podido llevarte. Inténtalo de nuevo o elige otra categoría.',
    },
  }),
  accepted: (facts) => ({
    title: { en: 'Ride accepted', es: 'Viaje aceptado' },
    body: whoAndCar(facts),
  }),
  arriving: aboutTheCar(TITLES.onTheWay),
  en_route: aboutTheCar(TITLES.onTheWay),
  arrived: aboutTheCar(TITLES.arrived),
  on_trip: aboutTheCar(TITLES.started),
  in_progress: aboutTheCar(TITLES.started),
  completed: (facts) => ({
    title: TITLES.completed[facts.trip.kind],
    body: sentences(cash(facts), !!facts.trip.endCause && why(facts, null)),
  }),
  cancelled: (facts) => ({
    title: TITLES.cancelled[facts.trip.kind],
    body: sentences(
      lessonTime(facts),
      why(facts, { en: `${facts.name} cancelled.`, es: `${facts.name} ha cancelado.` }),
    ),
  }),
};

export function wordingOfMove(facts: Facts): Wording {
  return WORDINGS[facts.trip.status as keyof typeof WORDINGS](facts);
}

export const overdueNotice = (trip: TripRow): Notice => ({
  type: 'job_overdue',
  topic: 'reminders',
  title: { en: 'Is this job finished?', es: '¿Has terminado este servicio?' },
  body: {
    en: 'It is past its expected end. Close it to record the cash and stop sharing your position.',
    es: 'Ya pasó su hora prevista. Ciérralo para registrar el efectivo y dejar de compartir tu posición.',
  },
  tripId: trip.id,
  link: '/dashboard',
});

export const codeLockedNotice = (trip: TripRow): Notice => ({
  type: 'pickup_code_locked',
  title: { en: 'Confirm your pickup', es: 'Confirma tu recogida' },
  body: {
    en: 'A wrong pickup code was entered too often. Check the plate, then confirm in the app.',
    es: 'Se han escrito demasiados códigos erróneos. Comprueba la matrícula y confirma en la app.',
  },
  tripId: trip.id,
  link: `/tracking/${trip.id}`,
});
