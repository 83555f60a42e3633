export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language, so that a missing translation fails the type check. */
export type Localized = Record<Language, string>;

/** The first language we speak among tags such as `es-MX` or `en;q=0.8`. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return spoken.find((code): code is Language => LANGUAGES.some((ours) => ours === code)) ?? 'en';
}
