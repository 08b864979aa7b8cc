import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInbound } from './toInbound';

const base = { id: 'ROBOT1.0_a', author: { user_openid: 'openid' } };
const face = (text: string) =>
  `<faceType=1,faceId="14",ext="${Buffer.from(JSON.stringify({ text })).toString('base64')}">`;
const contentsOf = (fields: object) =>
  toInbound({ ...base, ...fields }).map(({ content }) => content);

test.each([
  [{ content: `好的${face('微笑')}${face('[比心]')}` }, '好的[微笑][比心]'],
  [{ content: '<faceType=4,faceId="",ext="broken">' }, '[Sticker 表情]'],
  [{ content: '' }, '[Empty message 空消息]'],
  [
    { content: 'This one', message_type: 103, msg_elements: [{ content: 'Red or blue?' }] },
    '[Quoting 引用] Red or blue?\nThis one',
  ],
  [
    {
      message_type: 102,
      msg_elements: [
        { content: 'A' },
        { attachments: [{ url: '//a.example/1', content_type: 'image/png' }] },
      ],
    },
    '[Forwarded 转发] A\n[Forwarded 转发] [Photo 图片] https://a.example/1',
  ],
  [
    { message_type: 3, ark_data: { fields: { title: 'Tea', jump_url: 'https://a.example' } } },
    '[Card 卡片] Tea\nhttps://a.example',
  ],
  [{ message_type: 3 }, '[Card 卡片]'],
  [{ message_type: 999 }, '[Unsupported message 不支持的消息]'],
  [
    {
      attachments: [
        {
          content_type: 'voice',
          url: 'a.example/silk',
          voice_wav_url: 'https://a.example/wav',
          asr_refer_text: '我要退款',
        },
      ],
    },
    '[Voice message 语音] 我要退款\nhttps://a.example/wav',
  ],
  [
    {
      attachments: [{ content_type: 'file', filename: 'bill.png', size: 3000, url: 'a.example/f' }],
    },
    '[File 文件] bill.png\n3 KB\nhttps://a.example/f',
  ],
  [
    { attachments: [{ content_type: 'video/mp4', url: 'https://a.example/v' }] },
    '[Video 视频] https://a.example/v',
  ],
])('%j reads as %j', (fields, text) => {
  expect(contentsOf(fields)).toEqual([{ kind: 'text', text }]);
});

test('text and images in one event become numbered messages under its id', () => {
  const attachments = [
    { url: 'http://multimedia.nt.qq.com.cn/download?a=1', content_type: 'image/jpeg' },
    { url: '//gchat.qpic.cn/2', filename: 'B.PNG' },
  ];
  expect(toInbound({ ...base, content: `Look${face('')}`, attachments })).toMatchObject([
    { channelMessageId: base.id, part: 0, content: { text: 'Look' } },
    {
      channelMessageId: base.id,
      part: 1,
      content: { source: 'https://multimedia.nt.qq.com.cn/download?a=1' },
    },
    { channelMessageId: base.id, part: 2, content: { source: 'https://gchat.qpic.cn/2' } },
  ]);
});

test('an avatar is kept only if it is an HTTPS address', () => {
  const avatarOf = (avatar: string) =>
    toInbound({ ...base, author: { ...base.author, avatar } })[0].avatarUrl;
  expect(['https://q.qlogo.cn/1', 'file:///1', ''].map(avatarOf)).toEqual([
    'https://q.qlogo.cn/1',
    undefined,
    undefined,
  ]);
});

test('an event with an id and an author is never lost, whatever else it holds', () => {
  const names = fc.constantFrom(
    'content',
    'attachments',
    'ark_data',
    'msg_elements',
    'message_type',
    'url',
    'size',
  );
  const value = fc.jsonValue({ maxDepth: 1 });
  const list = fc.array(fc.dictionary(names, value), { maxLength: 2 });
  const fields = fc.dictionary(names, fc.oneof(value, list));
  const property = fc.property(fields, (rest) => {
    const contents = contentsOf(rest);
    expect(contents).not.toEqual([]);
    for (const content of contents)
      expect(content.kind === 'image' || content.text.trim()).toBeTruthy();
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
