import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/stack/processes';

/** Starts a loopback proxy to `targetPort`. While disconnected it resets every connection, open or new. */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let isConnected = true;

  const server = net.createServer({ noDelay: true }, (socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = net.connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const port = await listenOnLoopback(server);

  function disconnect() {
    isConnected = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
