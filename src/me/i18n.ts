import { defineTexts } from '../i18n';

export const { useText } = defineTexts('me', {
  en: {
    status: 'Status',
    statusHint: {
      online: 'New conversations and transfers can come to you.',
      busy: 'Nothing new comes to you, but you can still accept.',
      offline: 'Nothing new comes to you until you are back online.',
    },
    device: 'This device',
    theme: 'Theme',
    language: 'Language',
    choice: {
      dark: 'Dark',
      light: 'Light',
      en: 'English',
      zh: '简体中文',
      system: 'Follow the system',
    },
    workspace: 'Workspace',
    page: {
      live: 'Live view',
      reports: 'Reports',
      team: 'Team',
      channels: 'Channels',
      tags: 'Tags',
      settings: 'Settings',
      password: 'Change password',
    },
    account: 'Account',
    signOut: 'Sign out',
  },
  zh: {
    status: '状态',
    statusHint: {
      online: '新会话和转接可以分配给你。',
      busy: '不再为你分配新会话，但你仍可手动接入。',
      offline: '重新上线前，不会为你分配新会话。',
    },
    device: '本设备',
    theme: '主题',
    language: '语言',
    choice: { dark: '深色', light: '浅色', en: 'English', zh: '简体中文', system: '跟随系统' },
    workspace: '工作区',
    page: {
      live: '实时监控',
      reports: '报表',
      team: '团队',
      channels: '渠道',
      tags: '标签',
      settings: '设置',
      password: '修改密码',
    },
    account: '账号',
    signOut: '退出登录',
  },
});
