import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../dev/addresses';

/** Forwards each connection to a loopback port, or resets it if `getTargetPort` returns none. */
export async function startTcpProxy(getTargetPort: () => number | undefined) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    const port = getTargetPort();
    if (port === undefined) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: LOOPBACK, port, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  function resetConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function stopProxy() {
    server.close();
    resetConnections();
  }

  return { port: (server.address() as AddressInfo).port, resetConnections, stopProxy };
}
