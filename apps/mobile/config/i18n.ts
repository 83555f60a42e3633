import { preferredLanguage, type Language } from '@dlt/domain/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setPageLanguage } from '@/device/page';
import * as en from '@/locales/en';
import * as es from '@/locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const phoneLanguage = preferredLanguage(getLocales().map(({ languageTag }) => languageTag));

export const i18n = createInstance();
i18n.on('languageChanged', setPageLanguage);

void i18n.use(initReactI18next).init({
  lng: phoneLanguage,
  resources: { en: { translation: en }, es: { translation: es } } satisfies Record<
    Language,
    { translation: typeof en }
  >,
  // React already treats every value as text.
  interpolation: { escapeValue: false },
});
