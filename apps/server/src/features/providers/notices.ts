import type { LocalDate } from '@dlt/domain/calendar';
import type { Expiry } from '@dlt/domain/expiry';
import { formatsOf } from '../../region/formats';
import type { Region } from '../../region/region';
import type { Notice } from '../notifications/notify';
import { DOCUMENT_NAMES, lapseText } from './wording';

const link = '/standing';

export const appliedNotice = (applicantId: string, name: string): Notice => ({
  type: 'provider_applied',
  aboutUserId: applicantId,
  link: `/operator/providers/${applicantId}`,
  title: { en: 'An application to review', es: 'Una solicitud por revisar' },
  body: { en: `${name} is waiting for a decision.`, es: `${name} espera una decisión.` },
});

export function verifiedNotice(region: Region, validThrough: LocalDate): Notice {
  const { en, es } = formatsOf(region);
  return {
    type: 'provider_verified',
    link,
    title: { en: 'You are verified', es: 'Verificación aprobada' },
    body: {
      en: `Your documents were checked, and are good through ${en.date(validThrough)}.`,
      es: `Hemos comprobado tus documentos, que valen hasta el ${es.date(validThrough)}.`,
    },
  };
}

export const rejectedNotice = (reason: string): Notice => ({
  type: 'provider_rejected',
  link,
  title: { en: 'Your application needs changes', es: 'Tu solicitud necesita cambios' },
  body: { en: reason, es: reason },
});

export const withdrawnNotice = (reason: string): Notice => ({
  type: 'provider_withdrawn',
  link,
  title: { en: 'Your verification was withdrawn', es: 'Se ha retirado tu verificación' },
  body: { en: reason, es: reason },
});

export function expiringNotice(region: Region, { document, expires }: Expiry): Notice {
  const { en, es } = formatsOf(region);
  const name = DOCUMENT_NAMES[document];
  return {
    type: 'document_expiring',
    topic: 'reminders',
    link,
    title: { en: `Your ${name.en} expires soon`, es: `Tu ${name.es} caduca pronto` },
    body: {
      en: `It is good through ${en.date(expires)}. To work after that, you need a new one verified.`,
      es: `Vale hasta el ${es.date(expires)}. Para trabajar después, necesitas uno nuevo verificado.`,
    },
  };
}

export const lapsedNotice = (region: Region, lapsed: Expiry): Notice => ({
  type: 'document_expired',
  link,
  title: { en: 'A document has expired', es: 'Un documento ha caducado' },
  body: lapseText(region, lapsed, {
    en: 'You cannot take bookings until a new one is verified.',
    es: 'No puedes aceptar reservas hasta que verifiquemos uno nuevo.',
  }),
});
