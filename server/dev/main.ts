import cors from 'cors';
import { readConfig } from '../src/config.js';
import { runUntilShutdown } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { createServer } from '../src/server.js';
import { createConsoleMailer } from './consoleMailer.js';
import { DatabaseUnreachableError, prepareDatabase } from './databaseAdmin.js';
import { loadDevelopmentEnvironment } from './environment.js';
import { createFakePushService, printPush } from './fakePushService.js';
import { printDemoLogins } from './seed/accounts.js';
import { seedEmptyDatabase } from './seed/seed.js';

const environment = loadDevelopmentEnvironment();
const config = readConfig(environment);

try {
  await prepareDatabase(config.databaseUrl);
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const server = await createServer({
  config,
  logger: createLogger('warn'),
  createServices: (context) => ({
    mailer: createConsoleMailer(),
    pushService: createFakePushService(context, printPush),
  }),
  // The browser preview is served from Metro's origin.
  middleware: [cors({ exposedHeaders: ['Retry-After'], maxAge: 600 })],
});

if (environment.SEED_DEMO_DATA !== 'false') {
  await seedEmptyDatabase(server.context);
  await printDemoLogins(server.context.db);
}

const port = await runUntilShutdown(server);
console.log(`Swingtag API: http://localhost:${port}`);
