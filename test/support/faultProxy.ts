import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/**
 * - `drop`: the connection is reset before the server hears of it. Open ones are reset too.
 * - `stall`: the request is held, and reaches the server on `heal()` even if its sender has gone.
 * - `cutAnswer`: the server does the work, and the connection is reset in place of its answer.
 */
export type Fault = 'drop' | 'stall' | 'cutAnswer';

export interface FaultProxy {
  port: number;
  /** Applies the fault to each request whose path matches, in place of any earlier fault. */
  inject(fault: Fault, path?: RegExp): void;
  /** How many requests the current fault has met. */
  hits(): number;
  /** Ends the fault, and resolves once the server has answered the stalled requests. */
  heal(): Promise<void>;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** An HTTP proxy on a free loopback port, in front of one loopback server. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  let rule: { fault: Fault; path: RegExp } | null = null;
  let hits = 0;
  const stalled: (() => Promise<void>)[] = [];
  const open = new Set<IncomingMessage>();

  const faultFor = ({ method, url = '' }: IncomingMessage): Fault | null =>
    rule?.path.test(url) && (method !== 'OPTIONS' || rule.fault === 'drop') ? rule.fault : null;

  const server = createServer((request, response) => {
    const { method, url: path, headers, socket } = request;
    open.add(request);
    response.on('close', () => open.delete(request));

    function relay(body: Buffer, cutAnswer: boolean): Promise<void> {
      return new Promise((answered) => {
        const target = { host: LOOPBACK, port: targetPort, method, path, headers, agent: false };
        const upstream = forward(target, (answer) => {
          answered();
          if (cutAnswer || socket.destroyed) {
            answer.destroy();
            // Without a first byte Chromium repeats the request by itself, and hides the fault.
            socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n');
            return;
          }
          response.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
          pipeline(answer, response, () => upstream.destroy());
        });
        upstream.on('error', () => {
          answered();
          socket.destroy();
        });
        upstream.end(body);
      });
    }

    buffer(request).then(
      (body) => {
        const fault = faultFor(request);
        if (fault) hits += 1;
        if (fault === 'drop') socket.destroy();
        else if (fault === 'stall') stalled.push(() => relay(body, false));
        else void relay(body, fault === 'cutAnswer');
      },
      () => socket.destroy(),
    );
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    inject(fault, path = /^/) {
      rule = { fault, path };
      hits = 0;
      for (const request of open) if (faultFor(request) === 'drop') request.socket.destroy();
    },
    hits: () => hits,
    async heal() {
      rule = null;
      await Promise.all(stalled.splice(0).map((release) => release()));
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
