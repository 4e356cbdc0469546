import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Starts a loopback proxy whose stop and start look like a restart of the database behind it. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  function stopProxy() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopProxy);

  return {
    databaseUrl: proxyUrl.href,
    stopProxy,
    restartProxy: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
