import { Refusal } from '../../http/refusal';

export const tripActive = (): Refusal =>
  new Refusal(409, 'trip_active', {
    en: 'You have an active trip. You can delete your account once it has ended.',
    es: 'Tienes un viaje activo. Podrás eliminar tu cuenta cuando haya terminado.',
  });
