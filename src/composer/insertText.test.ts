import { expect, test } from 'vitest';
import { insertText } from './insertText';

/** `[` and `]` mark the selection, and `|` the cursor afterwards. */
function insert(marked: string, addition: string) {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  const { text, cursor } = insertText(marked.replace(/[[\]]/g, ''), selection, addition);
  return `${text.slice(0, cursor)}|${text.slice(cursor)}`;
}

test.each([
  ['[]', 'Hello', 'Hello|'],
  ['Hi. [] Bye', 'One moment.', 'Hi. One moment.| Bye'],
  ['Hi.[]Bye', 'One moment.', 'Hi. One moment.| Bye'],
  ['Say [/thanks] now', 'thank you', 'Say thank you| now'],
  ['您好，[]谢谢', '请稍等。', '您好，请稍等。|谢谢'],
  ['😀[]😀', 'ok', '😀ok|😀'],
])('%s with %s', (marked, addition, expected) => {
  expect(insert(marked, addition)).toBe(expected);
});

test('a cursor left beyond a shortened text inserts at its end', () => {
  expect(insertText('好', { start: 9, end: 9 }, '的')).toEqual({ text: '好的', cursor: 2 });
});
