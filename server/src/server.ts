import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { AppContext, CoreContext, Services } from './context.js';
import { connectDatabase } from './database/connection.js';
import { createRateLimits } from './http/rateLimits.js';
import { createMediaStorage } from './media/storage.js';
import { createAdapterPool } from './realtime/adapterPool.js';
import { acceptConnections, createRealtimeServer } from './realtime/server.js';

type ServerOptions = {
  config: Config;
  logger: Logger;
  createServices: (context: CoreContext) => Services;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
};

export async function createServer({ config, logger, createServices, middleware }: ServerOptions) {
  const mediaStorage = await createMediaStorage(config.mediaDirectory);
  const { pool, db } = connectDatabase(config.databaseUrl, logger);
  const adapterPool = createAdapterPool(config.databaseUrl, logger);
  const io = createRealtimeServer(adapterPool, logger);
  const rateLimits = createRateLimits(pool);
  const coreContext = { config, logger, pool, db, io, mediaStorage, rateLimits };
  const context: AppContext = { ...coreContext, ...createServices(coreContext) };

  const httpServer = http.createServer(createApp(context, middleware));
  io.attach(httpServer);
  acceptConnections(context);

  return {
    context,

    /** Resolves with the bound port. */
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },

    /** Closes the sockets, waits for requests in flight, then closes the pools. */
    async close() {
      // Otherwise a client that keeps sending on an open connection would delay the shutdown.
      httpServer.keepAliveTimeout = 1;
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await io.close();
      await Promise.all([pool.end(), adapterPool.end()]);
    },
  };
}
