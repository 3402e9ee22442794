import closeWithGrace from 'close-with-grace';
import { startJobRunner } from './jobs/runner.js';
import type { createServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the jobs and the listener, and stops both on SIGTERM or SIGINT. Resolves with the port. */
export async function runUntilShutdown(server: Awaited<ReturnType<typeof createServer>>) {
  const { logger } = server.context;
  const jobRunner = startJobRunner(server.context);
  const port = await server.listen();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal(err, 'Uncaught error');
    logger.info({ signal }, 'Server stopping');
    await jobRunner.stop();
    await server.close();
  });

  logger.info({ port }, 'Server listening');
  return port;
}
