import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React draws every string as text, so HTML escaping would only garble names.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

/** Redraws the caller when the language changes. */
export function useLanguage(): Language {
  useTranslation('common', { i18n });
  return currentLanguage();
}

/** The first of the device's languages that Magpie speaks. */
export function bestLanguage(preferred: readonly (string | null)[]): Language {
  return preferred.find((code): code is Language => LANGUAGES.some((own) => own === code)) ?? 'en';
}
