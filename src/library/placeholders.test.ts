import { expect, it } from 'vitest';
import { fillPlaceholders } from './placeholders';

it('fills in both names, and takes a name as plain text', () => {
  const names = { customer: '$& {agent}', agent: 'Mei' };
  expect(fillPlaceholders('Hi {Customer}, {agent} here. {order}', names)).toBe(
    'Hi $& {agent}, Mei here. {order}',
  );
});

it.each([
  ['Hi {customer}, I am {agent}.', 'Hi, I am Mei.'],
  ['Thanks, {customer}!', 'Thanks!'],
  ['Sorry, {customer}, it is late', 'Sorry, it is late'],
  ['{customer}, your order has shipped', 'Your order has shipped'],
  ['It shipped. {customer}, is that all?', 'It shipped. Is that all?'],
  ['Hello {customer}\nIt shipped', 'Hello\nIt shipped'],
  ['Hello {customer} and welcome', 'Hello and welcome'],
  ['{customer}，您好', '您好'],
  ['您好，{customer}！我是{agent}', '您好！我是Mei'],
  ['感谢{customer}的耐心', '感谢的耐心'],
])('reads naturally without a name: %j', (text, filled) => {
  expect(fillPlaceholders(text, { customer: null, agent: 'Mei' })).toBe(filled);
});
