import { defineTexts } from '../i18n';

export const { useText } = defineTexts('composer', {
  en: {
    text: { label: 'Reply', placeholder: 'Reply, or / for phrases', send: 'Send' },
    note: { label: 'Private note', placeholder: 'Note for your team', send: 'Add note' },
    noteNotice: 'Private note. The customer will not see it.',
    backToReply: 'Back to reply',
    readOnly: 'Read-only until connected',
    more: 'More',
    phrases: 'Canned phrases',
    knowledge: 'Knowledge',
    choosePhoto: 'Choose a photo',
    takePhoto: 'Take a photo',
    tooLong: 'Too long for one message',
    sendInParts: 'Send in {{parts}} parts',
    storageFull: 'This device’s storage is full. Free some space, then send again.',
  },
  zh: {
    text: { label: '回复', placeholder: '回复，输入 / 选常用语', send: '发送' },
    note: { label: '内部备注', placeholder: '给同事留言', send: '添加备注' },
    noteNotice: '内部备注，客户不会看到。',
    backToReply: '返回回复',
    readOnly: '恢复连接前仅可查看',
    more: '更多',
    phrases: '常用语',
    knowledge: '知识库',
    choosePhoto: '选择图片',
    takePhoto: '拍照',
    tooLong: '超出单条消息的长度',
    sendInParts: '分 {{parts}} 条发送',
    storageFull: '设备存储空间已满，请清理后重新发送。',
  },
});
