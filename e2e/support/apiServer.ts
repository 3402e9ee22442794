import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Client } from 'pg';

import { SERVER_DIRECTORY } from '../../scripts/serverProject';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/swingtag';
const READY_MESSAGE = 'Swingtag API:';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(databaseName: string, statement: string, values?: unknown[]) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  const { rows } = await client.query(statement, values).finally(() => client.end());
  return rows;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the server's development entry with its own port, database and media directory. */
export async function startApiServer(options: { appUrl: string; hasDemoData: boolean }) {
  const databaseName = `swingtag_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = path.join(tmpdir(), databaseName);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: mediaDirectory,
      APP_LINK_URL: options.appUrl,
      SEED_DEMO_DATA: String(options.hasDemoData),
    },
  };

  const serverProcess = spawn(process.execPath, ['--import=tsx', 'dev/main.ts'], processOptions);
  const exit = once(serverProcess, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (output.includes(READY_MESSAGE)) resolve();
      });
    }
    void exit.then(([code]) =>
      reject(new Error(`The server exited with code ${code}:\n${output}`)),
    );
  });

  return {
    url,
    mediaDirectory,

    /** Returns everything that the server has printed, e-mails and pushes included. */
    getOutput: () => output,

    runQuery: (statement: string, values?: unknown[]) => runQuery(databaseName, statement, values),

    runCli: (...cliArguments: string[]) =>
      promisify(execFile)(
        process.execPath,
        ['--import=tsx', 'dev/cli.ts', ...cliArguments],
        processOptions,
      ),

    async stop() {
      // The data is discarded, so there is nothing for a graceful shutdown to finish.
      serverProcess.kill('SIGKILL');
      await exit;
      await runQuery('postgres', `drop database ${databaseName} with (force)`);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;
