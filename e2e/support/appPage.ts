import type { Browser, Page } from '@playwright/test';

import { TOKEN_STORAGE_KEY } from '../../dev/browser/localTokenStorage';
import type { PreviewOptions } from '../../dev/browser/previewOptions';
import type { TestUser } from './apiClient';
import { getCdpSession } from './cdpSession';

// The AsyncStorage key of src/services/sessionStorage.ts, a module that cannot load in Node.
const USER_STORAGE_KEY = 'sessionUser';

export type SafeAreaInsets = { top: number; bottom: number };

type PageOptions = {
  appUrl: string;
  apiUrl: string;
  safeAreaInsets: SafeAreaInsets;
  user?: TestUser;
};

function getSessionEntries({ token, ...user }: TestUser) {
  return [
    { name: TOKEN_STORAGE_KEY, value: token },
    { name: USER_STORAGE_KEY, value: JSON.stringify(user) },
  ];
}

/** Creates a page in its own browser context, which stands for one phone. */
export async function createAppPage(browser: Browser, options: PageOptions): Promise<Page> {
  const { appUrl, apiUrl, safeAreaInsets, user } = options;
  const origins = user
    ? [{ origin: new URL(appUrl).origin, localStorage: getSessionEntries(user) }]
    : [];
  const context = await browser.newContext({ storageState: { cookies: [], origins } });

  const previewOptions: PreviewOptions = { apiUrl, hasDemoSignIn: false };
  await context.addInitScript(`window.previewOptions = ${JSON.stringify(previewOptions)}`);

  const page = await context.newPage();
  const session = await getCdpSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  return page;
}

/** Reports uncaught errors and console.error calls. */
export function addErrorListener(page: Page, onError: (message: string) => void) {
  page.on('pageerror', (error) => onError(error.stack || error.message));
  page.on('console', (message) => {
    // Chromium's own entries for failed requests have no arguments.
    if (message.type() === 'error' && message.args().length > 0) onError(message.text());
  });
}
