import { Refusal } from '../../http/refusal';
import type { LocalFormats } from '../../region/formats';

export const alreadyOver = (field: string): Refusal =>
  new Refusal(
    422,
    'in_the_past',
    { en: 'That time is already over.', es: 'Esa hora ya ha pasado.' },
    { field },
  );

export const tooFarAhead = (field: string): Refusal =>
  new Refusal(
    422,
    'too_far_ahead',
    {
      en: 'The diary reaches one year ahead.',
      es: 'La agenda llega hasta dentro de un año.',
    },
    { field },
  );

export const overlap = (from: Date, { en, es }: LocalFormats): Refusal =>
  new Refusal(409, 'overlap', {
    en: `That overlaps something in your diary on ${en.day(from)}.`,
    es: `Se solapa con algo de tu agenda el ${es.day(from)}.`,
  });

export const timeBooked = (start: Date, { en, es }: LocalFormats): Refusal =>
  new Refusal(409, 'time_booked', {
    en: `A lesson is booked for ${en.dayAndTime(start)}. Cancel or decline it first.`,
    es: `Hay una clase reservada el ${es.dayAndTime(start)}. Cancélala o recházala primero.`,
  });

export const entryTooLong = (): Refusal =>
  new Refusal(
    422,
    'entry_too_long',
    {
      en: 'An entry lasts a day at most. For longer, take days off.',
      es: 'Una anotación dura un día como máximo. Para más tiempo, usa días libres.',
    },
    { field: 'end' },
  );
