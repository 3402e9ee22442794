import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.join(__dirname, '../server');

/** Exits with the install command when the server's packages are missing. */
export function checkServerPackages() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error("The server's packages are not installed. Run: npm ci --prefix server");
    process.exit(1);
  }
}

/** Adds the variables of the optional `server/.env` to `process.env`, without overriding any. */
export function loadServerEnvironment() {
  const environmentPath = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentPath)) {
    process.loadEnvFile(environmentPath);
  }
}
