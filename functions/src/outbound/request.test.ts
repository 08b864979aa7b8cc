import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NoAnswer } from './answer';
import { requestGuarded } from './request';

// Every name leads to loopback, and no resolver is asked.
vi.mock('node:dns/promises', () => ({ lookup: async () => [{ address: '127.0.0.1', family: 4 }] }));

async function serve(handler: RequestListener, { trusted = true } = {}) {
  const connected = vi.fn();
  const server = createServer(handler).on('connection', connected).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const url = `http://127.0.0.1:${port}`;
  vi.stubEnv('OUTBOUND_ALLOWED_ORIGINS', trusted ? url : '');
  onTestFinished(() => {
    vi.unstubAllEnvs();
    server.close().closeAllConnections();
  });
  return { url, port, connected };
}

test('a private server is never connected to, by its address or by a name that leads to it', async () => {
  const { url, port, connected } = await serve((_, response) => response.end(), { trusted: false });
  for (const address of [url, `https://127.0.0.1:${port}`, `https://shop.test:${port}`]) {
    await expect(requestGuarded(address)).rejects.toThrow('addressNotAllowed');
  }
  expect(connected).not.toHaveBeenCalled();
});

test('a redirect is not followed', async () => {
  const handler = vi.fn((_, response) => response.writeHead(302, { location: '/next' }).end());
  const { url } = await serve(handler);
  expect(await requestGuarded(url)).toMatchObject({ status: 302 });
  expect(handler).toHaveBeenCalledOnce();
});

test('an answer is dropped as soon as it passes the size cap', async () => {
  const { url } = await serve((request, response) =>
    request.url === '/fits' ? response.end('x'.repeat(100)) : response.write('x'.repeat(101)),
  );
  expect((await requestGuarded(`${url}/fits`, { mostBytes: 100 })).body).toHaveLength(100);
  expect((await requestGuarded(`${url}/endless`, { mostBytes: 100 })).body).toBeNull();
});

test.each<[string, RequestListener]>([
  ['never answers', () => {}],
  ['never finishes', (_, response) => response.write('x')],
  ['hangs up', (_, response) => response.destroy()],
])(
  'a server that %s leaves the outcome unknown, and the token out of the error',
  async (_, handler) => {
    const { url } = await serve(handler);
    const fault = await requestGuarded(`${url}/?token=secret`, { timeoutMs: 100 }).catch(
      (error) => error,
    );
    expect(fault).toBeInstanceOf(NoAnswer);
    expect(fault.stack).not.toContain('secret');
  },
);

test('Retry-After is passed on', async () => {
  const { url } = await serve((_, response) =>
    response.writeHead(429, { 'retry-after': '7' }).end(),
  );
  expect(await requestGuarded(url)).toMatchObject({ status: 429, retryAfterMs: 7000 });
});
