import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInbound } from './toInbound';

const envelope = {
  ToUserName: 'gh_1',
  FromUserName: 'openid',
  CreateTime: '1700000000',
  MsgId: '1',
};

test.each([
  [{ MsgType: 'text', Content: '谢谢/::)[强]/:,@-D/:,@P' }, '谢谢🙂👍😊🤭'],
  [{ MsgType: 'text', Content: '/::</::$/::| [SKU-1] /:nope' }, '😢☺️😳 [SKU-1] /:nope'],
  [{ MsgType: 'text', Content: 'https://a.example/:v:/x[OK] /:v' }, 'https://a.example/:v:/x👌 ✌️'],
  [{ MsgType: 'text', Content: '【收到不支持的消息类型，暂无法显示】' }, '[Sticker 表情]'],
  [{ MsgType: 'text', Content: ' ' }, '[Empty message 空消息]'],
  [{ MsgType: 'voice', MediaId: 'm', Recognition: '我要退款' }, '[Voice message 语音] 我要退款'],
  [{ MsgType: 'voice', MediaId: 'm' }, '[Voice message 语音]'],
  [{ MsgType: 'video', MediaId: 'm' }, '[Video 视频]'],
  [{ MsgType: 'shortvideo', MediaId: 'm' }, '[Video 视频]'],
  [
    { MsgType: 'location', Label: '西湖', Location_X: '30.25', Location_Y: '120.14' },
    '[Location 位置] 西湖\n30.25, 120.14',
  ],
  [
    { MsgType: 'link', Title: 'Tea', Description: 'Tea', Url: 'https://a.example' },
    '[Link 链接] Tea\nhttps://a.example',
  ],
  [
    { MsgType: 'miniprogrampage', Title: 'Order', AppId: 'wx1', PagePath: 'o?id=7' },
    '[Mini program 小程序] Order\nwx1\no?id=7',
  ],
  [{ MsgType: 'file', Title: 'bill.pdf', FileTotalLen: '2048' }, '[File 文件] bill.pdf\n2 KB'],
  [
    { MsgType: 'coupon', Card: { Name: 'Tea', Code: '007' } },
    '[Unsupported message 不支持的消息] MsgType: coupon\nCard: Tea 007',
  ],
])('%j reads as %j', (fields, text) => {
  expect(toInbound({ ...envelope, ...fields })?.content).toEqual({ kind: 'text', text });
});

test('an image is fetched by its MediaId', () => {
  const push = { ...envelope, MsgType: 'image', PicUrl: 'http://qpic.cn/1', MediaId: 'media' };
  expect(toInbound(push)?.content).toEqual({ kind: 'image', source: 'media' });
});

test.each(['subscribe', 'unsubscribe', 'SCAN', 'CLICK', 'LOCATION'])(
  'a %s event opens nothing',
  (Event) => {
    expect(toInbound({ ...envelope, MsgType: 'event', Event })).toBeNull();
  },
);

test('a message with fields of any shape has something to show', () => {
  const type = fc.constantFrom('text', 'image', 'voice', 'location', 'link', 'file', 'new');
  const fields = fc.dictionary(
    fc.constantFrom('Content', 'MediaId', 'Title', 'Label', 'Other'),
    fc.jsonValue(),
  );
  const property = fc.property(type, fields, (MsgType, rest) => {
    const content = toInbound({ ...rest, ...envelope, MsgType })?.content;
    expect(content?.kind === 'text' ? content.text.trim() : content).toBeTruthy();
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
