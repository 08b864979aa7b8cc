import { expect, test } from 'vitest';
import type { FailureReason } from '../../domain/channelFailures';
import { DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { standingOf } from './standing';

const health = {
  enabled: true,
  updatedAt: new Date(0),
  lastMessageAt: new Date(9),
  lastError: null,
};
const qq = { ...health, channel: 'qq', settings: { appId: '1' } } as const;
const failing = (reason: FailureReason) => ({
  ...qq,
  lastError: { reason, detail: null, at: new Date(1) },
});

test('only a fault in the setup asks for a supervisor', () => {
  expect(standingOf(undefined).state).toBe('notSetUp');
  expect(standingOf(qq).state).toBe('on');
  expect(standingOf(failing('windowClosed')).state).toBe('on');
  expect(standingOf(failing('ipNotAllowed')).state).toBe('trouble');
  expect(standingOf({ ...failing('ipNotAllowed'), enabled: false }).state).toBe('off');
});

test('a widget that no site may show says so', () => {
  const web = { ...health, channel: 'web', settings: DEFAULT_WEB_SETTINGS } as const;
  expect(standingOf(web).failure?.reason).toBe('noOrigins');
});
