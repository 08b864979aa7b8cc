import { defineTexts } from '../i18n';

export const { useText, text } = defineTexts('push', {
  en: {
    title: 'Notifications',
    permission: { granted: 'Allowed', denied: 'Blocked', undetermined: 'Turn on' },
    silenced: 'You will miss customers while Magpie is in the background.',
    allowInBrowser: 'Allow them in the browser’s site settings.',
    notSetUp: 'Push isn’t set up in this build.',
    message: 'New message from {{name}}',
    assigned: '{{name}} was given to you',
    open: 'Open',
  },
  zh: {
    title: '通知',
    permission: { granted: '已允许', denied: '已禁止', undetermined: '开启' },
    silenced: 'Magpie 在后台时，你会错过客户消息。',
    allowInBrowser: '请在浏览器的网站设置中允许通知。',
    notSetUp: '此版本未配置推送。',
    message: '{{name}} 发来新消息',
    assigned: '{{name}} 已分配给你',
    open: '打开',
  },
});
