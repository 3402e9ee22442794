import { Argument, program } from 'commander';
import { environmentSchema, parseEnvironment } from './config.js';
import { connectDatabase, type DatabaseConnection } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { jobs, type JobName } from './jobs/jobs.js';
import { createLogger } from './logger.js';
import { createMediaStorage } from './media/storage.js';
import { grantModeratorRole } from './users/queries.js';

const logger = createLogger('warn');

async function runWithDatabase(action: (connection: DatabaseConnection) => Promise<void>) {
  const { DATABASE_URL } = parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const { pool, db } = connectDatabase(DATABASE_URL, logger);
  await action({ pool, db }).finally(() => pool.end());
}

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDatabase(async (connection) => {
      const migrationNames = await migrateDatabase(connection);
      console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
    }),
  );

program
  .command('grant-moderator')
  .description('give an account the moderator role')
  .argument('<email>')
  .action((email: string) =>
    runWithDatabase(async ({ db }) => {
      const user = await grantModeratorRole(db, email.trim().toLowerCase());
      if (!user) program.error(`No account has the email ${email}`);
      console.log(`${email} is now a moderator`);
    }),
  );

program
  .command('run-job')
  .description('run a scheduled job once')
  .addArgument(new Argument('<name>').choices(Object.keys(jobs)))
  .action((name: JobName) =>
    runWithDatabase(async ({ db }) => {
      const { MEDIA_DIRECTORY } = parseEnvironment(
        environmentSchema.pick({ MEDIA_DIRECTORY: true }),
        process.env,
      );
      await jobs[name].run({ db, logger, mediaStorage: await createMediaStorage(MEDIA_DIRECTORY) });
      console.log(`Finished ${name}`);
    }),
  );

await program.parseAsync();
