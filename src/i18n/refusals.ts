import { Refusal, REFUSALS } from '../../domain/refusals';
import { Unreachable } from '../sync/unreachable';
import { commonText } from './common';
import { defineTexts } from './defineTexts';

const { text } = defineTexts('refusals', {
  en: { ...REFUSALS, conversationChanged: 'This conversation has changed' },
  zh: {
    notActive: '该账号在此工作区未启用',
    supervisorsOnly: '只有主管可以执行此操作',
    notYours: '此内容属于其他客服',
    notFound: '此内容已不存在',
    invalidInput: '部分信息填写有误',
    busy: '服务繁忙，请重试',

    atCapacity: '接待量已满',
    alreadyTaken: '已被其他客服接入',
    conversationChanged: '此会话已发生变化',
    customerWroteAgain: '客户又发来了新消息',
    targetUnavailable: '该客服不在线',
    sameAgent: '该客服已在接待此会话',
    reopenExpired: '会话已关闭超过 72 小时',
    newerConversation: '该客户已有更新的会话',

    shortcutTaken: '此快捷词已被使用',
    tagTaken: '已存在同名标签',
    tooManyTags: '标签数量已达上限',
    channelNotSetUp: '请先填写此渠道的信息',
    addressNotAllowed: '地址必须是使用 HTTPS 的公网地址',
    emailTaken: '此邮箱已属于某位客服',
    lastSupervisor: '工作区至少需要一位主管',
    customerBlocked: '该客户已被屏蔽',

    fileTooLarge: '文件超过 5 MB',
    tooManyRows: '文件超过 5,000 行',
    unreadableFile: '无法读取此文件，请另存为 CSV 或 .xlsx',
    noHeader: '未找到表头。常用语的列名应为“快捷词”和“内容”，知识的列名应为“标题”“正文”和“分类”',
  },
});

/** What to tell the agent about a failure. Only a refusal's own words are fit to show. */
export function errorText(error: unknown): string {
  if (error instanceof Refusal) return text(error.reason);
  return commonText(error instanceof Unreachable ? 'unreachable' : 'unknownError');
}
