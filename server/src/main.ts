import { readConfig } from './config.js';
import { runUntilShutdown } from './lifecycle.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createSocketPushService } from './notifications/socketPushService.js';
import { createServer } from './server.js';

const server = await createServer({
  config: readConfig(process.env),
  logger: createLogger('info'),
  createServices: (context) => ({
    mailer: createSmtpMailer(context.config),
    pushService: createSocketPushService(context),
  }),
});

await runUntilShutdown(server);
