import type { DocumentKind } from '@dlt/domain/contract/providers';
import type { Expiry } from '@dlt/domain/expiry';
import type { Localized } from '@dlt/domain/language';
import { formatsOf } from '../../region/formats';
import type { Region } from '../../region/region';

export const DOCUMENT_NAMES: Record<DocumentKind, Localized> = {
  licence: { en: 'driving licence', es: 'permiso de conducir' },
  certificate: { en: 'instructor certificate', es: 'certificado de instructor' },
  insurance: { en: 'insurance', es: 'seguro' },
};

/** Says which document ran out and when, and then what to do about it. */
export function lapseText(
  region: Region,
  { document, expires }: Expiry,
  advice: Localized,
): Localized {
  const { en, es } = formatsOf(region);
  const name = DOCUMENT_NAMES[document];
  return {
    en: `The ${name.en} expired on ${en.date(expires)}. ${advice.en}`,
    es: `El ${name.es} caducó el ${es.date(expires)}. ${advice.es}`,
  };
}
