import { defineTexts } from '../i18n';

export const { useText } = defineTexts('navigation', {
  en: {
    sections: 'Sections',
    tab: { index: 'Inbox', history: 'History', library: 'Library', me: 'Me' },
    withUnread: '{{tab}}, {{unread}} unread',
    customerPanel: 'Customer',
    nothingOpen: {
      index: {
        title: 'No conversation open',
        message: 'Choose one from the list to read it and reply.',
      },
      history: {
        title: 'No conversation open',
        message: 'Choose one from the list to see what was said.',
      },
      library: {
        title: 'No entry open',
        message: 'Choose one from the list to read or change it.',
      },
    },
  },
  zh: {
    sections: '主导航',
    tab: { index: '收件箱', history: '历史', library: '资料库', me: '我' },
    withUnread: '{{tab}}，{{unread}} 条未读',
    customerPanel: '客户',
    nothingOpen: {
      index: { title: '未打开会话', message: '从列表中选择一个会话，即可查看和回复。' },
      history: { title: '未打开会话', message: '从列表中选择一个会话，即可查看聊天记录。' },
      library: { title: '未打开条目', message: '从列表中选择一个条目，即可查看或修改。' },
    },
  },
});
