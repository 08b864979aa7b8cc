import { expect, it } from 'vitest';
import { nameOf } from '../../domain/library';
import { builtIndex, entryOf } from './entries.fixture';
import { latestQuestions, suggestEntries, type Said } from './suggestEntries';

const ENTRIES = [
  ['Refund policy', 'We refund any order within 14 days of receiving the returned item.'],
  ['International shipping', 'We ship to Singapore, Japan and Europe. An order takes a week.'],
  ['Looking after a cast iron kettle', 'Dry it after use, so that it does not rust.'],
  ['Opening hours', 'We are here from nine to six on weekdays. Thanks for your patience.'],
  ['退款流程', '您好，收到退货后，我们会在三个工作日内原路退款。'],
  ['如何开发票', '请提供订单号、发票抬头和税号，谢谢。'],
  ['换货流程', '七天内可以换成其他颜色或尺寸。'],
].map(([title = '', body = '']) => entryOf({ title, body, category: '' }));

const suggested = async (...questions: string[]) =>
  suggestEntries(await builtIndex(ENTRIES), questions).map(nameOf);

it.each([
  ['Hi, the refund has not arrived yet', 'Refund policy'],
  ['Does the teapot ship to Singapore?', 'International shipping'],
  ['my kettle is rusting', 'Looking after a cast iron kettle'],
  ['Japan?', 'International shipping'],
  ['我想申请退款谢谢', '退款流程'],
  ['可以开发票吗', '如何开发票'],
  ['可以换成别的颜色吗？', '换货流程'],
])('answers %j with %s alone', async (question, title) => {
  expect(await suggested(question)).toEqual([title]);
});

it.each([
  'Hello, is anyone here?',
  'Thanks for your help',
  'I forgot my password last week',
  'My order 20418 came with the wrong label',
  '你好，请问在吗？谢谢',
  '我的订单密码忘记了',
  '',
])('suggests nothing for %j', async (question) => {
  expect(await suggested(question)).toEqual([]);
});

it('gives three at most, the newest question first', async () => {
  expect(await suggested('发票', 'refund', 'shipping', 'opening hours')).toEqual([
    '如何开发票',
    'Refund policy',
    'International shipping',
  ]);
});

it('still finds a title by a word that most of the library uses', async () => {
  const others = Array.from({ length: 50 }, (_, n) =>
    entryOf({ shortcut: `s${n}`, text: 'A refund' }),
  );
  const index = await builtIndex([...others, ...ENTRIES]);
  expect(suggestEntries(index, ['Where is my refund?']).map(nameOf)).toEqual(['Refund policy']);
});

it('reads the customer’s last run of messages', () => {
  const thread: Said[] = [
    { sender: 'customer', text: 'answered' },
    { sender: 'agent', text: 'Done' },
    { sender: 'customer', text: 'first' },
    { sender: 'system', text: null },
    { sender: 'customer', text: null },
    { sender: 'customer', text: 'second' },
    { sender: 'agent', text: 'One moment' },
  ];
  expect(latestQuestions(thread)).toEqual(['second', 'first']);
});
