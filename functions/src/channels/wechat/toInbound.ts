import type { Inbound, InboundContent } from '../../ingest/inbound';
import { fileSize, inWords, textsIn } from '../inWords';
import { withEmoji } from './faces';

type Push = Record<string, unknown>;

const ENVELOPE = ['ToUserName', 'FromUserName', 'CreateTime', 'MsgId', 'MsgDataId', 'Idx'];

/** What WeChat itself sends in place of a custom sticker. */
const STICKER = /^[【[](收到不支持的消息类型，暂无法显示|Unsupported Message)[】\]]$/;

function field(push: Push, name: string): string {
  const value = push[name];
  return typeof value === 'string' ? value : '';
}

function textOf(push: Push): string {
  const fields = (...names: string[]): string[] => names.map((name) => field(push, name));
  switch (field(push, 'MsgType')) {
    case 'text': {
      const content = field(push, 'Content');
      if (STICKER.test(content)) return inWords('sticker');
      return content.trim() ? withEmoji(content) : inWords('empty');
    }
    case 'image':
      return inWords('lostPhoto', ...fields('PicUrl'));
    case 'voice':
      return inWords('voice', ...fields('Recognition'));
    case 'video':
    case 'shortvideo':
      return inWords('video');
    case 'location':
      return inWords('location', ...fields('Label'), fields('Location_X', 'Location_Y').join(', '));
    case 'link':
      return inWords('link', ...fields('Title', 'Description', 'Url'));
    case 'miniprogrampage':
      return inWords('miniProgram', ...fields('Title', 'AppId', 'PagePath'));
    case 'file':
      return inWords(
        'file',
        ...fields('Title', 'Description'),
        fileSize(field(push, 'FileTotalLen')),
      );
    default: {
      const own = Object.entries(push).filter(([name]) => !ENVELOPE.includes(name));
      return inWords(
        'unknown',
        ...own.map(([name, value]) => `${name}: ${textsIn(value).join(' ')}`),
      );
    }
  }
}

function contentOf(push: Push): InboundContent {
  const source = field(push, 'MsgType') === 'image' && field(push, 'MediaId');
  return source ? { kind: 'image', source } : { kind: 'text', text: textOf(push) };
}

/** Null for a follow, a menu tap or any other push that is not a customer's message. */
export function toInbound(push: Push): Omit<Inbound, 'channel'> | null {
  const type = field(push, 'MsgType');
  const channelUserId = field(push, 'FromUserName');
  if (!channelUserId || !type || type.toLowerCase() === 'event') return null;
  const channelMessageId = field(push, 'MsgId') || `${type}@${field(push, 'CreateTime')}`;
  return { channelUserId, channelMessageId, content: contentOf(push) };
}
