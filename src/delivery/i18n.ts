import type { ChannelFailure } from '../../domain/channelFailures';
import type { Channel } from '../../domain/fields';
import { defineTexts } from '../i18n';

export const { useText, text } = defineTexts('delivery', {
  en: {
    rejected: 'Channel rejected message',
    notDelivered: 'Not delivered',
    notConfirmed: 'Delivery not confirmed',
    sendAgainTitle: 'Send it again?',
    sendAgainMessage: 'If the first one arrived, the customer will get it twice.',
    sendAgain: 'Send again',
    withDetail: '{{reason}} ({{detail}})',
    party: { wechat: 'WeChat', qq: 'QQ', app: 'Your app’s server', web: 'The widget' },
    reason: {
      windowClosed: 'The time for replies has run out. Retry once the customer writes again.',
      allowanceUsed: '{{party}} allows no more replies until the customer writes again.',
      recipientUnavailable: 'The customer has unfollowed the account or turned its messages off.',
      contentRefused: '{{party}} would not carry this text. Try other words.',
      linkRefused: '{{party}} carries links only to sites that are registered with it.',
      imageRefused: '{{party}} would not take this photo. Try a smaller one.',
      badCredentials: '{{party}} did not accept the ID or secret saved under Channels.',
      ipNotAllowed:
        '{{party}} does not know this server. Add its outbound address to the IP allow-list.',
      notPermitted:
        '{{party}} does not let this account send messages. Check its permissions there.',
      refused: '{{party}} turned the request down.',
      unreachable: '{{party}} could not be reached, or was too busy.',
      unconfirmed: '{{party}} gave no answer, so the customer may or may not have this.',
      channelOff: 'This channel is switched off. A supervisor can turn it on under Channels.',
      addressNotAllowed: 'The callback address must be public and use HTTPS.',
      noOrigins: 'No site may show the chat yet. Add your site’s address.',
    },
    addAddress: '{{party}} does not know this server. Add {{address}} to the IP allow-list.',
    budget: {
      left_one: '{{count}} reply left on {{party}} for {{time}}',
      left_other: '{{count}} replies left on {{party}} for {{time}}',
      several: 'This long text will use {{needed}} of the {{left}} replies left for {{time}}',
      tooLong: 'This long text needs {{needed}} replies, with only {{left}} left. Shorten it',
      usedUp: 'No replies left. {{party}} may refuse more until the customer writes again',
      closed:
        'The reply window has closed. {{party}} may refuse replies until the customer writes again',
    },
  },
  zh: {
    rejected: '渠道拒绝了这条消息',
    notDelivered: '未送达',
    notConfirmed: '无法确认是否送达',
    sendAgainTitle: '再发一次？',
    sendAgainMessage: '如果上一次已经送达，客户会收到两条。',
    sendAgain: '再发一次',
    withDetail: '{{reason}}（{{detail}}）',
    party: { wechat: '微信', qq: 'QQ', app: '自有应用的服务器', web: '网页聊天窗口' },
    reason: {
      windowClosed: '已超过可回复的时间，请在客户再次发来消息后重试。',
      allowanceUsed: '客户再次发来消息之前，{{party}}不允许继续回复。',
      recipientUnavailable: '客户已取消关注，或关闭了消息接收。',
      contentRefused: '{{party}}不接受这段文字，请换一种说法。',
      linkRefused: '{{party}}只允许发送已在其平台登记的网站链接。',
      imageRefused: '{{party}}不接受这张图片，请换一张小一些的。',
      badCredentials: '{{party}}不接受“渠道”中保存的 ID 或密钥。',
      ipNotAllowed: '{{party}}未放行本服务器，请将其出口地址加入 IP 白名单。',
      notPermitted: '{{party}}不允许此账号发送消息，请在其平台检查账号权限。',
      refused: '{{party}}拒绝了这次请求。',
      unreachable: '{{party}}无法连接或正忙。',
      unconfirmed: '{{party}}没有应答，客户可能已收到，也可能没有。',
      channelOff: '此渠道已关闭，主管可在“渠道”中开启。',
      addressNotAllowed: '回调地址必须是公网 HTTPS 地址。',
      noOrigins: '还没有网站可以显示聊天窗口，请添加网站地址。',
    },
    addAddress: '{{party}}未放行本服务器，请将 {{address}} 加入 IP 白名单。',
    budget: {
      left_one: '{{party}}：{{time}}内还可回复 {{count}} 条',
      left_other: '{{party}}：{{time}}内还可回复 {{count}} 条',
      several: '文字较长，将分 {{needed}} 条发送；{{time}}内还可回复 {{left}} 条',
      tooLong: '文字较长，需分 {{needed}} 条发送，但只剩 {{left}} 条，请精简',
      usedUp: '回复条数已用完，客户再次发来消息前{{party}}可能拒收',
      closed: '回复时限已过，客户再次发来消息前{{party}}可能拒收',
    },
  },
});

/** Why a channel failed, in plain words, with the platform's code for whoever looks it up. */
export function failureText({ reason, detail }: ChannelFailure, channel: Channel): string {
  const party = text(`party.${channel}`);
  if (reason === 'ipNotAllowed' && detail) return text('addAddress', { party, address: detail });
  const words = text(`reason.${reason}`, { party });
  return detail ? text('withDetail', { reason: words, detail }) : words;
}
