import { Refusal } from '../../http/refusal';

export const notCompleted = (): Refusal =>
  new Refusal(409, 'not_completed', {
    en: 'Cash can be recorded once the trip is completed.',
    es: 'El efectivo se puede anotar cuando el viaje haya terminado.',
  });

export const fareIsFinal = (): Refusal =>
  new Refusal(
    409,
    'fare_final',
    {
      en: 'The amount due for this trip is already set and cannot change.',
      es: 'El importe de este viaje ya está fijado y no se puede cambiar.',
    },
    { field: 'fareCash' },
  );
