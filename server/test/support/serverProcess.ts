import { onTestFinished } from 'vitest';
import { spawnServer } from '../../dev/spawnServer.js';
import { testEnvironment } from './server.js';

/** Runs the production entry in its own process, on this file's database, until the test ends. */
export async function startServerProcess(environment = {}) {
  const server = await spawnServer(['--import', 'tsx', 'src/main.ts'], {
    ...testEnvironment,
    ...environment,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  let log = '';
  server.child.stdout.on('data', (chunk) => (log += chunk));
  return { ...server, getLog: () => log };
}
