import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { app } from './app';
import { attachSocketServer } from './sockets';

const connections = new Set<Socket>();
let httpServer: Server;
let socketServer: ReturnType<typeof attachSocketServer>;
let isApiReachable: boolean;

export function getApiUrl(): string {
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}

/** An unreachable API drops its open connections and every new one. */
export function setApiReachable(isReachable: boolean) {
  isApiReachable = isReachable;
  if (!isReachable) connections.forEach((connection) => connection.destroy());
}

function handleConnection(connection: Socket) {
  connections.add(connection);
  connection.on('close', () => connections.delete(connection));
  if (!isApiReachable) connection.destroy();
}

// Each test has its own port, so a late request from one test cannot reach the next.
beforeEach(async () => {
  setApiReachable(true);
  httpServer = createServer((request, response) => {
    // A reused connection could be one that setApiReachable has just dropped.
    response.setHeader('Connection', 'close');
    app(request, response);
  });
  httpServer.on('connection', handleConnection);
  socketServer = attachSocketServer(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  setApiReachable(false);
  await socketServer.close();
});
