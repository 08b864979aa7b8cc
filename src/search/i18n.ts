import { defineTexts } from '../i18n';

export const { useText } = defineTexts('search', {
  en: {
    title: 'Search messages',
    placeholder: 'Words or an order number',
    searchFor: 'Search messages for “{{query}}”',
    start: 'Find any message',
    startHint: 'Search every conversation that you can open, by a few words or an order number.',
    nothing: 'No messages found',
    nothingHint: 'Try fewer words, whole words, or the last four digits of a number.',
    nothingYet: 'No recent messages found',
    offline: 'Searching messages needs a connection.',
    older: 'Search older messages',
    said: '{{name}}: ',
    note: 'Note',
  },
  zh: {
    title: '搜索消息',
    placeholder: '关键词或订单号',
    searchFor: '在消息中搜索“{{query}}”',
    start: '查找任意消息',
    startHint: '用关键词或订单号，搜索你能打开的所有会话。',
    nothing: '没有找到消息',
    nothingHint: '试试更少的关键词、完整的单词，或号码的后四位。',
    nothingYet: '近期消息中没有找到',
    offline: '搜索消息需要联网。',
    older: '搜索更早的消息',
    said: '{{name}}：',
    note: '备注',
  },
});
