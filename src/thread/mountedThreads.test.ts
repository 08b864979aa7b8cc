import { expect, test } from 'vitest';
import { selectMountedIds } from './mountedThreads';

test('unmounts a hidden thread that has left Mine', () => {
  expect(selectMountedIds(['a', 'b', 'c'], 'c', ['b'])).toEqual(['b', 'c']);
});

test('unmounts the least recently opened thread beyond eight', () => {
  const mineIds = [...'abcdefghi'];
  expect(selectMountedIds([...'abcdefgh'], 'i', mineIds)).toEqual([...'bcdefghi']);
});
