import type { CDPSession, Page } from '@playwright/test';

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Returns the page's DevTools session. A second one would reset the safe-area override on reload. */
export async function getCdpSession(page: Page): Promise<CDPSession> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  return session;
}
