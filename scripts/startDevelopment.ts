import { concurrently } from 'concurrently';

import { checkServerPackages, loadServerEnvironment, SERVER_DIRECTORY } from './serverProject';

checkServerPackages();
loadServerEnvironment();

const metroPort = process.env.METRO_PORT ?? '8081';
const previewUrl = `http://localhost:${metroPort}/`;

console.log(`Browser preview: ${previewUrl}`);

const { result } = concurrently(
  [
    {
      command: 'npm run --silent dev',
      cwd: SERVER_DIRECTORY,
      env: { APP_LINK_URL: process.env.APP_LINK_URL ?? previewUrl },
    },
    {
      command: `expo start dev --offline --port ${metroPort}`,
      env: { EXPO_PUBLIC_API_PORT: process.env.PORT },
    },
  ],
  // Expo prints its QR code only when it is attached directly to the terminal.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
