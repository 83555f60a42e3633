import { formatsFor, type Formats } from '@dlt/domain/formats';
import type { Language } from '@dlt/domain/language';
import { memoize } from 'es-toolkit';
import type { Region } from './region';

export type LocalFormats = Record<Language, Formats>;

/** Money and times for messages. Making a formatter is slow, so each region's are kept. */
export const formatsOf = memoize((region: Region): LocalFormats => ({
  en: formatsFor('en', region),
  es: formatsFor('es', region),
}));
