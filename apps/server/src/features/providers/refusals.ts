import type { Expiry } from '@dlt/domain/expiry';
import { Refusal } from '../../http/refusal';
import type { Region } from '../../region/region';
import { lapseText } from './wording';

export const oneRoleOnly = (): Refusal =>
  new Refusal(
    409,
    'one_provider_role',
    {
      en: 'An account can be an instructor or a driver, but not both.',
      es: 'Una cuenta puede ser de instructor o de conductor, pero no de ambos.',
    },
    { field: 'kind' },
  );

export const alreadyExpired = (region: Region, lapsed: Expiry): Refusal =>
  new Refusal(
    422,
    'document_expired',
    lapseText(region, lapsed, { en: 'A current one is needed.', es: 'Hace falta uno en vigor.' }),
    { field: `${lapsed.document}Expires` },
  );

export const unpayablePrice = (field: string): Refusal =>
  new Refusal(
    422,
    'too_many_decimals',
    {
      en: 'This price has more decimals than the currency does.',
      es: 'Este precio tiene más decimales que la moneda.',
    },
    { field },
  );

export const notVerified = (): Refusal =>
  new Refusal(403, 'not_verified', {
    en: 'You can go online once your application is verified.',
    es: 'Podrás activarte cuando tu solicitud esté verificada.',
  });

export const cannotWorkLapsed = (region: Region, lapsed: Expiry): Refusal =>
  new Refusal(
    409,
    'document_expired',
    lapseText(region, lapsed, { en: 'Renew it to go online.', es: 'Renuévalo para activarte.' }),
  );

export const ownApplication = (): Refusal =>
  new Refusal(403, 'own_application', {
    en: 'You cannot review yourself. Ask another operator.',
    es: 'No puedes revisar tu propia solicitud. Pídeselo a otro operador.',
  });

export const reasonMissing = (): Refusal =>
  new Refusal(
    422,
    'reason_required',
    {
      en: 'Give a reason, so that they know what to fix.',
      es: 'Indica un motivo, para que sepa qué corregir.',
    },
    { field: 'reason' },
  );

export const applicationChanged = (): Refusal =>
  new Refusal(409, 'application_changed', {
    en: 'The application has changed since you opened it. Check the new version.',
    es: 'La solicitud ha cambiado desde que la abriste. Revisa la nueva versión.',
  });

export const nothingWaiting = (): Refusal =>
  new Refusal(409, 'already_decided', {
    en: 'This application has already been decided.',
    es: 'Esta solicitud ya está resuelta.',
  });

export const nothingToWithdraw = (): Refusal =>
  new Refusal(409, 'not_verified', {
    en: 'This provider has no verification to withdraw.',
    es: 'Este profesional no tiene ninguna verificación que retirar.',
  });
