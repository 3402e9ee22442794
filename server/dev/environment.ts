import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Returns the process environment, completed by `server/.env` and the development defaults. */
export function loadDevelopmentEnvironment() {
  const environmentFile = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/swingtag',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
    MEDIA_DIRECTORY: path.join(SERVER_DIRECTORY, '.media'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Swingtag <hello@swingtag.example>',
    SEED_DEMO_DATA: 'true',
    ...process.env,
  };
}
