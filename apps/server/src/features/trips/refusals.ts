import { fareRangeMessage, type FareRange } from '@dlt/domain/fares';
import { RATING_DAYS } from '@dlt/domain/lifecycle';
import { Refusal } from '../../http/refusal';
import type { LocalFormats } from '../../region/formats';

export const wrongStatus = (): Refusal =>
  new Refusal(409, 'wrong_status', {
    en: 'That cannot be done at this stage of the trip.',
    es: 'Eso no se puede hacer en este punto del viaje.',
  });

export const lessonMoved = (): Refusal =>
  new Refusal(409, 'lesson_moved', {
    en: 'The learner has just moved this lesson. Look at the new time, then answer again.',
    es: 'El alumno acaba de cambiar esta clase. Mira la nueva hora y vuelve a responder.',
  });

export const alreadyOnAJob = (): Refusal =>
  new Refusal(409, 'job_under_way', {
    en: 'Finish the job that you are on first.',
    es: 'Termina primero el servicio que tienes en curso.',
  });

export const reasonRequired = (): Refusal =>
  new Refusal(
    422,
    'reason_required',
    { en: 'Give a reason for cancelling.', es: 'Indica el motivo de la cancelación.' },
    { field: 'reason' },
  );

export const noShowWithoutWaiting = (): Refusal =>
  new Refusal(
    422,
    'no_show_too_early',
    {
      en: 'Only a driver or instructor who is waiting at the pickup can report a no-show.',
      es: 'Solo el conductor o el instructor que espera en la recogida puede indicar una ausencia.',
    },
    { field: 'reason' },
  );

export const noShowTooEarly = (from: Date, { en, es }: LocalFormats): Refusal =>
  new Refusal(
    422,
    'no_show_too_early',
    {
      en: `You can report a no-show from ${en.time(from)}.`,
      es: `Puedes indicar la ausencia a partir de las ${es.time(from)}.`,
    },
    { field: 'reason' },
  );

export const lessonStillAhead = (): Refusal =>
  new Refusal(409, 'wrong_status', {
    en: 'A lesson cannot be recorded before its time.',
    es: 'No se puede registrar una clase antes de su hora.',
  });

export const fareOutOfRange = (range: FareRange, { en, es }: LocalFormats): Refusal =>
  new Refusal(
    422,
    'fare_out_of_range',
    { en: fareRangeMessage(range, en.money).en, es: fareRangeMessage(range, es.money).es },
    { field: 'fareCash' },
  );

export const codeRequired = (): Refusal =>
  new Refusal(
    422,
    'pickup_code_required',
    {
      en: "Enter the pickup code from the customer's phone.",
      es: 'Escribe el código de recogida del teléfono del cliente.',
    },
    { field: 'pickupCode' },
  );

export const codeWrong = (triesLeft: number): Refusal =>
  new Refusal(
    422,
    'pickup_code_wrong',
    {
      en: `That is not the code. Tries left: ${triesLeft}.`,
      es: `Ese no es el código. Intentos restantes: ${triesLeft}.`,
    },
    { field: 'pickupCode' },
  );

export const codeLocked = (): Refusal =>
  new Refusal(
    409,
    'pickup_code_locked',
    {
      en: 'Too many wrong codes. Ask the customer to confirm the pickup on their own phone.',
      es: 'Demasiados códigos erróneos. Pide al cliente que confirme la recogida en su teléfono.',
    },
    { field: 'pickupCode' },
  );

export const alreadyRated = (): Refusal =>
  new Refusal(409, 'already_rated', {
    en: 'You have already rated this trip.',
    es: 'Ya has valorado este viaje.',
  });

export const tooLateToRate = (): Refusal =>
  new Refusal(422, 'too_late_to_rate', {
    en: `A trip can be rated for ${RATING_DAYS} days after it ends.`,
    es: `Un viaje se puede valorar durante los ${RATING_DAYS} días siguientes.`,
  });

export const nobodyToRate = (): Refusal =>
  new Refusal(409, 'provider_gone', {
    en: 'This driver or instructor has left the service.',
    es: 'Este conductor o instructor ha dejado el servicio.',
  });
