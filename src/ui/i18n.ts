import { defineTexts } from '../i18n';

export const { text } = defineTexts('savingField', {
  en: { saved: '{{label}} saved', failed: '{{label}} not saved. {{reason}}' },
  zh: { saved: '{{label}}已保存', failed: '{{label}}未保存。{{reason}}' },
});
