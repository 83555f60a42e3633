import { preferredLanguage, type Language } from '@dlt/domain/language';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return preferredLanguage([useTranslation().i18n.language]);
}
