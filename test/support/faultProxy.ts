import { request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK } from '../../dev/addresses';
import { listen } from '../../dev/stack/listen';
import { local } from '../../dev/stack/local';

/**
 * - `drop`: the connection is reset before the server hears of it. Open ones are reset too.
 * - `stall`: the request is held, and reaches the server on `heal()` even if its sender has gone.
 * - `cutAnswer`: the server does the work, and its answer breaks off after the first line.
 */
type Fault = 'drop' | 'stall' | 'cutAnswer';

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

const SERVICES = [local.port('auth'), local.port('firestore'), local.port('functions')];
const PAGES = [local.port('app'), local.port('playground')];

/** A browser names the whole address. Any other client is taken to be asking for Firestore. */
function addressOf({ url = '' }: IncomingMessage) {
  const { hostname, port, pathname, search } = new URL(url, local.firestoreUrl);
  const isLocal = hostname === LOOPBACK || hostname === 'localhost';
  return { host: LOOPBACK, port: isLocal ? Number(port) : 0, path: pathname + search };
}

function relay(request: IncomingMessage, body: Buffer, response: ServerResponse, cut = false) {
  const { method, headers, socket } = request;
  const upstream = forward({ ...addressOf(request), method, headers, agent: false }, (answer) => {
    if (cut || socket.destroyed) {
      answer.destroy();
      // Without a first byte Chromium repeats the request by itself, and hides the fault.
      socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n');
      return;
    }
    response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
    pipeline(answer, response, () => upstream.destroy());
  });
  upstream.on('error', () => socket.destroy()).end(body);
}

/**
 * An HTTP proxy that reaches this stack's own ports and nothing else. Faults meet the services
 * only, so the app still loads. Use it as `phone(agent, { proxy: { server: proxy.url } })`.
 */
export async function startFaultProxy() {
  let rule: { fault: Fault; path: RegExp } | undefined;
  let hits = 0;
  const stalled: (() => void)[] = [];
  const open = new Set<IncomingMessage>();

  function faultFor(request: IncomingMessage): Fault | undefined {
    const { port, path } = addressOf(request);
    if (!SERVICES.includes(port) || !rule?.path.test(path)) return undefined;
    return request.method !== 'OPTIONS' || rule.fault === 'drop' ? rule.fault : undefined;
  }

  async function pass(request: IncomingMessage, response: ServerResponse) {
    if (![...SERVICES, ...PAGES].includes(addressOf(request).port)) throw new Error('Not ours');
    const body = await buffer(request);
    const fault = faultFor(request);
    if (fault) hits += 1;
    if (fault === 'drop') request.socket.destroy();
    else if (fault === 'stall') stalled.push(() => relay(request, body, response));
    else relay(request, body, response, fault === 'cutAnswer');
  }

  const { url, stop } = await listen((request, response) => {
    open.add(request);
    response.on('close', () => open.delete(request));
    pass(request, response).catch(() => request.socket.destroy());
  });

  return {
    url,
    stop,
    /** Applies the fault to each request whose path matches, in place of any earlier fault. */
    inject(fault: Fault, path = /^/) {
      rule = { fault, path };
      hits = 0;
      for (const request of open) if (faultFor(request) === 'drop') request.socket.destroy();
    },
    /** How many requests the current fault has met. */
    hits: () => hits,
    /** Ends the fault, and lets the stalled requests through. */
    heal() {
      rule = undefined;
      for (const release of stalled.splice(0)) release();
    },
  };
}
