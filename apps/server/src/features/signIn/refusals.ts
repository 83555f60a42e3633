import { Refusal } from '../../http/refusal';

export const identityRefused = (): Refusal =>
  new Refusal(401, 'identity_refused', {
    en: 'That sign-in did not work or has expired. Sign in again.',
    es: 'Ese inicio de sesión no ha funcionado o ha caducado. Vuelve a iniciar sesión.',
  });

export const unlistedReturnAddress = (): Refusal =>
  new Refusal(400, 'unlisted_return_address', {
    en: 'Sign-in cannot return to that address.',
    es: 'El inicio de sesión no puede volver a esa dirección.',
  });

export const issuerAway = (): Refusal =>
  new Refusal(503, 'issuer_away', {
    en: 'The sign-in service is not answering. Try again in a moment.',
    es: 'El servicio de inicio de sesión no responde. Inténtalo de nuevo en un momento.',
  });
