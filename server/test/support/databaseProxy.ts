import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { testEnvironment } from './server.js';

/** Starts a TCP proxy to this file's database, whose connections a test can cut. */
export async function startDatabaseProxy() {
  const url = new URL(testEnvironment.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = net.createServer((socket) => {
    if (!isAvailable) return void socket.destroy();
    clientSockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => clientSockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of clientSockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
