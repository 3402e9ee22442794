import { execSync } from 'node:child_process';
import path from 'node:path';

import { checkServerPackages, loadServerEnvironment } from '../../scripts/serverProject';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Global setup: builds the browser preview, unless E2E_APP_URL points at a running one. */
export default function exportPreview() {
  checkServerPackages();
  loadServerEnvironment();

  if (!process.env.E2E_APP_URL) {
    execSync('npx expo export dev --platform web', {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
  }
}
