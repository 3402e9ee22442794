import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/connection.js';

// One connection listens. A single one publishes, so events reach other instances in order.
const ADAPTER_CONNECTION_COUNT = 2;

export function createAdapterPool(databaseUrl: string, logger: Logger) {
  const pool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);

  // @socket.io/postgres-adapter never releases a listening client whose connection was lost,
  // which would exhaust the pool and keep it from ending.
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release();
    });
  });
  return pool;
}
