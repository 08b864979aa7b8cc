import { defineTexts } from '../i18n';

export const { useText } = defineTexts('frame', {
  en: {
    toInbox: 'Back to the inbox',
    crash: {
      title: 'This screen stopped working',
      message: 'Your drafts and unsent replies are safe.',
    },
    notFound: {
      title: 'Nothing at this address',
      message: 'The link may be mistyped or out of date.',
    },
    unconfigured: {
      title: 'This build has no Firebase config',
      message: 'Set MAGPIE_FIREBASE_API_KEY and MAGPIE_FIREBASE_PROJECT_ID, then build it again.',
    },
  },
  zh: {
    toInbox: '返回收件箱',
    crash: { title: '此页面出错了', message: '你的草稿和未发送的回复不会丢失。' },
    notFound: { title: '找不到此页面', message: '链接可能有误或已失效。' },
    unconfigured: {
      title: '此版本缺少 Firebase 配置',
      message: '请设置 MAGPIE_FIREBASE_API_KEY 和 MAGPIE_FIREBASE_PROJECT_ID 后重新构建。',
    },
  },
});
