import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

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

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, currentLanguage);
}

/** The first of the device's languages that Magpie speaks. */
export function bestLanguage(preferred: readonly (string | null)[]): Language {
  return preferred.find((code): code is Language => LANGUAGES.some((own) => own === code)) ?? 'en';
}
