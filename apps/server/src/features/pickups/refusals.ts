import { Refusal } from '../../http/refusal';

export const tooManySaved = (limit: number): Refusal =>
  new Refusal(422, 'too_many_pickups', {
    en: `You can save up to ${limit} places. Remove one first.`,
    es: `Puedes guardar hasta ${limit} lugares. Elimina uno primero.`,
  });
