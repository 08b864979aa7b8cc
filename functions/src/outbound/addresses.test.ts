import { expect, test } from 'vitest';
import { isPublicAddress, judgeUrl } from './addresses';
import { PrivateAddressError, publicLookup } from './publicLookup';

// Every address here is only judged as text. None is looked up or contacted.

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '224.0.0.1',
  '198.18.0.1',
  '::1',
  '::',
  'fe80::1',
  'fd00::1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  'fec0::1',
  'nonsense',
])('%s is not public', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each([
  'http://shop.example/hook',
  'ftp://shop.example',
  'https://user:pass@shop.example',
  'https://localhost',
  'https://a.localhost.',
  'https://db.internal',
  'https://intranet',
  'https://127.1',
  'https://2130706433',
  'https://0x7f.0.0.1',
  'https://[::ffff:127.0.0.1]',
  'http://127.0.0.1:8091',
  'http://127.0.0.1:8090@shop.example',
  'not an address',
])('%s is refused', (url) => {
  expect(judgeUrl(url, ['http://127.0.0.1:8090'])).toBe('refused');
});

test('public HTTPS addresses and the operator’s origins pass', () => {
  const urls = [
    'https://shop.example:8443/hook',
    'https://93.184.216.34',
    'https://[2606:2800::1]',
    'http://127.0.0.1:8090/a',
  ];
  expect(urls.map((url) => judgeUrl(url, ['http://127.0.0.1:8090']))).toEqual([
    'public',
    'public',
    'public',
    'trusted',
  ]);
});

test('a name passes only if every one of its addresses is public', async () => {
  const lookUp = (...addresses: string[]) =>
    new Promise((resolve) => {
      const lookup = publicLookup(async () => addresses.map((address) => ({ address, family: 4 })));
      lookup('shop.example', { all: true }, (error, found) => resolve(error ?? found));
    });
  expect(await lookUp('93.184.216.34')).toEqual([{ address: '93.184.216.34', family: 4 }]);
  expect(await lookUp('93.184.216.34', '10.0.0.1')).toBeInstanceOf(PrivateAddressError);
});
