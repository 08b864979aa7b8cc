import { defineTexts } from '../i18n';

export const { useText, text } = defineTexts('desktop', {
  en: {
    newMessage: 'New message',
    sound: 'Message sound',
    shortcuts: 'Keyboard shortcuts',
    shortcut: {
      next: 'Next conversation',
      previous: 'Previous conversation',
      nextUnread: 'Next unread',
      acceptOldest: 'Accept the oldest waiting',
      transfer: 'Transfer',
      closeAndNext: 'Close and go to the next',
      phrases: 'Insert a phrase',
      knowledge: 'Insert knowledge',
      search: 'Search',
      send: 'Send',
      newLine: 'New line',
      help: 'Show this list',
      helpWhileTyping: 'Show this list while typing',
    },
  },
  zh: {
    newMessage: '新消息',
    sound: '消息提示音',
    shortcuts: '键盘快捷键',
    shortcut: {
      next: '下一个会话',
      previous: '上一个会话',
      nextUnread: '下一个未读会话',
      acceptOldest: '接入排队最久的会话',
      transfer: '转接',
      closeAndNext: '关闭并进入下一个',
      phrases: '插入常用语',
      knowledge: '插入知识',
      search: '搜索',
      send: '发送',
      newLine: '换行',
      help: '显示此列表',
      helpWhileTyping: '输入时显示此列表',
    },
  },
});
