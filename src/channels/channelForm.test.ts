import { createHash } from 'node:crypto';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CHANNEL_SECRETS, DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { formSchema, typedValues } from './channelForm';
import { NEW_SECRET } from './newSecret';

test('a new channel needs every field, and names each one that is missing', () => {
  const { issues } = v.safeParse(formSchema('qq', null), typedValues('qq'), {
    abortPipeEarly: true,
  });
  expect(issues?.map((issue) => `${v.getDotPath(issue)} ${issue.message}`)).toEqual([
    'settings.appId required',
    'secrets.appSecret required',
  ]);
});

test('a saved channel keeps its switch, and the secrets that are left empty', () => {
  const { settings, secrets } = typedValues('wechat', { appId: 'wx1' });
  const typed = { settings, secrets: { ...secrets, token: ' newToken ' } };
  expect(v.parse(formSchema('wechat', { enabled: false }), typed)).toEqual({
    channel: 'wechat',
    enabled: false,
    settings: { appId: 'wx1' },
    secrets: { token: 'newToken' },
  });
});

test('sites are read as people type them, and shown one on each line', () => {
  const { settings, secrets } = typedValues('web');
  const lines = 'Shop.example\n\n https://www.shop.example/teas?x=1，http://localhost:3000 ';
  const typed = { secrets, settings: { ...settings, allowedOrigins: lines } };
  const allowedOrigins = [
    'https://shop.example',
    'https://www.shop.example',
    'http://localhost:3000',
  ];

  const setup = v.parse(formSchema('web', null), typed);
  expect(setup.settings).toEqual({ ...DEFAULT_WEB_SETTINGS, allowedOrigins });
  expect(typedValues('web', setup.settings).settings.allowedOrigins).toBe(
    allowedOrigins.join('\n'),
  );
});

test('a generated secret passes the server’s check', () => {
  const checks = { ...CHANNEL_SECRETS.wechat.entries, ...CHANNEL_SECRETS.app.entries };
  for (let seed = 0; seed < 200; seed += 1) {
    const random = createHash('sha512').update(String(seed)).digest();
    for (const name of ['token', 'encodingAesKey', 'secret'] as const) {
      expect(v.is(checks[name], NEW_SECRET[name]?.(random))).toBe(true);
    }
  }
});
