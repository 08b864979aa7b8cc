import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CHANNEL_SECRETS, Origin } from './channels';

test('an address on a site is kept as the origin that a browser would send', () => {
  expect(v.parse(Origin, ' HTTPS://Shop.Example:443/cart?a=1 ')).toBe('https://shop.example');
  expect(v.parse(Origin, 'http://localhost:3000')).toBe('http://localhost:3000');
});

test.each([
  '',
  '*',
  'shop.example',
  'https://*.shop.example',
  'https://a@shop.example',
  'https://a:port',
  'javascript:1',
])('%j is no origin', (text) => expect(v.safeParse(Origin, text).success).toBe(false));

test('an app secret holds 24 to 64 bytes', () => {
  const fits = (bytes: number) =>
    v.is(CHANNEL_SECRETS.app, { secret: `whsec_${Buffer.alloc(bytes, 251).toString('base64')}` });
  expect([23, 24, 25, 32, 64, 66].map(fits)).toEqual([false, true, true, true, true, false]);
});
