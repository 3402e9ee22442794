import { runMigrations as migrateJobSchema } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { DatabaseConnection } from './connection.js';
import * as accounts from './migrations/001Accounts.js';
import * as libraryTables from './migrations/002LibraryTables.js';
import * as media from './migrations/003Media.js';
import * as looks from './migrations/004Looks.js';
import * as votes from './migrations/005Votes.js';
import * as comments from './migrations/006Comments.js';
import * as follows from './migrations/007Follows.js';
import * as collections from './migrations/008Collections.js';
import * as leaderboard from './migrations/009Leaderboard.js';
import * as messages from './migrations/010Messages.js';
import * as notifications from './migrations/011Notifications.js';
import * as safety from './migrations/012Safety.js';
import * as magicLinks from './migrations/013MagicLinks.js';

const migrations = {
  '001Accounts': accounts,
  '002LibraryTables': libraryTables,
  '003Media': media,
  '004Looks': looks,
  '005Votes': votes,
  '006Comments': comments,
  '007Follows': follows,
  '008Collections': collections,
  '009Leaderboard': leaderboard,
  '010Messages': messages,
  '011Notifications': notifications,
  '012Safety': safety,
  '013MagicLinks': magicLinks,
};

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase({ pool, db }: DatabaseConnection) {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  await migrateJobSchema({ pgPool: pool });
  return results.map((result) => result.migrationName);
}
