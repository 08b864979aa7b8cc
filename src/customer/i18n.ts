import { defineTexts } from '../i18n';

export const { useText } = defineTexts('customer', {
  en: {
    title: 'Customer info',
    customer: 'Customer',
    channel: 'Channel',
    userId: 'User id',
    copyUserId: 'Copy the user id',
    firstSeen: 'First seen',
    current: 'This conversation',
    earlier: 'Earlier conversations',
    noEarlier: 'None so far',
    more: 'Show more',
    gone: 'This customer no longer exists',
    goneHint: 'Their data may have been erased.',
  },
  zh: {
    title: '客户信息',
    customer: '客户',
    channel: '渠道',
    userId: '用户 ID',
    copyUserId: '复制用户 ID',
    firstSeen: '首次来访',
    current: '当前会话',
    earlier: '历史会话',
    noEarlier: '暂无',
    more: '显示更多',
    gone: '该客户已不存在',
    goneHint: '其数据可能已被清除。',
  },
});
