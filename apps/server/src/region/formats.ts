import { formatsFor, type Formats } from '@dlt/domain/formats';
import type { Language } from '@dlt/domain/language';
import type { Region } from './region';

export type LocalFormats = Record<Language, Formats>;

const byRegion = new WeakMap<Region, LocalFormats>();

/** Money and times for messages. Making a formatter is slow, so each region's are kept. */
export function formatsOf(region: Region): LocalFormats {
  const formats = byRegion.get(region) ?? {
    en: formatsFor('en', region),
    es: formatsFor('es', region),
  };
  byRegion.set(region, formats);
  return formats;
}
