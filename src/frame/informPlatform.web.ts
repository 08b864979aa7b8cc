import type { Look } from './informPlatform';

const LANGUAGE_TAGS = { en: 'en', zh: 'zh-Hans' };

/** Makes what the browser draws, such as scroll bars and Han glyphs, match the app. */
export function informPlatform({ scheme, language }: Look): void {
  const page = document.documentElement;
  page.lang = LANGUAGE_TAGS[language];
  page.style.colorScheme = scheme;
}
