import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from '../addresses';
import type { Stop } from './service';

export interface Listening {
  url: string;
  stop: Stop;
}

/** Serves a handler, by default on a free loopback port. */
export async function listen(
  handler: RequestListener,
  port = 0,
  host = LOOPBACK,
): Promise<Listening> {
  // The server never closes an idle connection, which could race with a client that reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, handler).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
