import { i18n, LANGUAGES, useLanguage } from './language';

interface Texts {
  [key: string]: string | Texts;
}

type SameKeys<T> = { [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]> };
type WithoutPlural<K> = K extends `${infer Stem}_${'one' | 'other'}` ? Stem : K;
type KeyOf<T> = {
  [K in keyof T & string]: T[K] extends string ? WithoutPlural<K> : `${K}.${KeyOf<T[K]>}`;
}[keyof T & string];

type Translate<T> = (key: KeyOf<T>, values?: Record<string, unknown>) => string;

/** Registers a feature's strings as an i18next namespace, with its keys checked by type. */
export function defineTexts<T extends Texts>(
  namespace: string,
  texts: { en: T; zh: NoInfer<SameKeys<T>> },
): { useText: () => Translate<T>; text: Translate<T> } {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, texts[language]);
  const translators = { en: i18n.getFixedT('en', namespace), zh: i18n.getFixedT('zh', namespace) };

  return {
    useText: () => translators[useLanguage()] as Translate<T>,
    text: i18n.getFixedT(null, namespace) as Translate<T>,
  };
}
