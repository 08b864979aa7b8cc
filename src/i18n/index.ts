export { commonText, useCommonText } from './common';
export { defineTexts } from './defineTexts';
export { bestLanguage, LANGUAGES, setLanguage, useLanguage, type Language } from './language';
export { errorText } from './refusals';
export * from './time';
