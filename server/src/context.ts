import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { RateLimits } from './http/rateLimits.js';
import type { Mailer } from './mail/mailer.js';
import type { MediaStorage } from './media/storage.js';
import type { PushService } from './notifications/pushService.js';
import type { RealtimeServer } from './realtime/types.js';

/** What jobs need. The command line builds it without starting a server. */
export type StorageContext = {
  db: Database;
  mediaStorage: MediaStorage;
  logger: Logger;
};

/** The part of the context that is built the same way in every environment. */
export type CoreContext = StorageContext & {
  config: Config;
  pool: pg.Pool;
  io: RealtimeServer;
  rateLimits: RateLimits;
};

/** The part of the context that development and tests replace. */
export type Services = {
  mailer: Mailer;
  pushService: PushService;
};

export type AppContext = CoreContext & Services;
