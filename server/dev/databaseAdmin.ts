import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/logger.js';
import { loadDevelopmentEnvironment } from './environment.js';

export class DatabaseUnreachableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { username, host } = new URL(databaseUrl);
    const reason = cause instanceof pg.DatabaseError ? ` (${cause.message})` : '';
    super(
      `Cannot connect to PostgreSQL at ${username}@${host}${reason}.\n` +
        'Start it, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
}

function getDatabaseName(databaseUrl: string) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a new, randomly named database on the development server. */
export function generateDatabaseUrl(purpose: string) {
  const databaseName = `swingtag_${purpose}_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevelopmentEnvironment().DATABASE_URL, databaseName);
}

async function runAdminQuery(databaseUrl: string, statement: string, values: string[] = []) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function copyDatabase(sourceUrl: string, targetUrl: string) {
  await runAdminQuery(
    targetUrl,
    `create database ${quoteDatabaseName(targetUrl)} template ${quoteDatabaseName(sourceUrl)}`,
  );
}

export async function dropDatabase(databaseUrl: string) {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string) {
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }

  const { pool, db } = connectDatabase(databaseUrl, createLogger('error'));
  await migrateDatabase({ pool, db }).finally(() => pool.end());
}
