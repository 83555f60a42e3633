import { Refusal } from '../../http/refusal';

export const rideUnfinished = (): Refusal =>
  new Refusal(409, 'ride_active', {
    en: 'You already have a ride. Finish or cancel it first.',
    es: 'Ya tienes un viaje. Termínalo o cancélalo primero.',
  });

export const customTypeMissing = (): Refusal =>
  new Refusal(
    422,
    'custom_type_required',
    { en: 'Choose the type of vehicle.', es: 'Elige el tipo de vehículo.' },
    { field: 'customType' },
  );

export const goingNowhere = (): Refusal =>
  new Refusal(
    422,
    'same_place',
    {
      en: 'The destination is the same as the pickup.',
      es: 'El destino es el mismo que el punto de recogida.',
    },
    { field: 'destination' },
  );

export const tooFar = (maxKm: number): Refusal =>
  new Refusal(
    422,
    'too_far',
    {
      en: `A ride can be at most ${maxKm} km.`,
      es: `Un viaje puede ser de ${maxKm} km como máximo.`,
    },
    { field: 'destination' },
  );

export const offerGone = (): Refusal =>
  new Refusal(409, 'offer_gone', {
    en: 'This offer is no longer open.',
    es: 'Esta oferta ya no está disponible.',
  });
