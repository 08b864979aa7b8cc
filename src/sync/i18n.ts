import { defineTexts } from '../i18n';

export const { useText } = defineTexts('sync', {
  en: {
    offline: 'Offline – showing saved data',
    readOnly: 'Offline – showing saved data. Read-only until connected.',
  },
  zh: {
    offline: '已离线，正在显示已保存的数据',
    readOnly: '已离线，正在显示已保存的数据。恢复连接前仅可查看。',
  },
});
