import { expect, test } from 'vitest';
import { neighbour, nextUnread } from './neighbours';

const [a, b, c] = [
  { id: 'a', unreadForAgent: 1 },
  { id: 'b', unreadForAgent: 2 },
  { id: 'c', unreadForAgent: 0 },
];

test('with no open conversation, the first row is selected', () => {
  expect(neighbour([a, b, c], undefined, -1)).toBe(a);
});

test('the selection moves one row in either direction', () => {
  expect(neighbour([a, b, c], 'b', 1)).toBe(c);
  expect(neighbour([a, b, c], 'b', -1)).toBe(a);
});

test('the selection does not wrap around', () => {
  expect(neighbour([a, b, c], 'a', -1)).toBeUndefined();
  expect(neighbour([a, b, c], 'c', 1)).toBeUndefined();
});

test('the next unread is never the open one', () => {
  expect(nextUnread([a, b, c], 'a')).toBe(b);
  expect(nextUnread([a, c], 'a')).toBeUndefined();
});
