import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { IdempotentReleasePool } from './idempotentReleasePool.js';
import type { DB } from './types.generated.js';

/** The connection pool's query builder, or a transaction. */
export type Database = Kysely<DB>;

export type DatabaseConnection = { pool: pg.Pool; db: Database };

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount: number) {
  const pool = new IdempotentReleasePool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes far longer than any query of this server runs.
    options: '-c jit=off',
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients
  // only, so each client needs a listener too.
  pool.on('error', (error) => logger.debug(error, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(error, 'Database connection lost'));
  });
  return pool;
}

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = createPool(databaseUrl, logger, MAX_CONNECTION_COUNT);
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { pool, db };
}
