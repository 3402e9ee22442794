import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { test as baseTest, expect, type Page } from '@playwright/test';
import express from 'express';

import { ApiClient, type TestUser } from './apiClient';
import { type ApiServer, startApiServer } from './apiServer';
import { addErrorListener, createAppPage, type SafeAreaInsets } from './appPage';
import { PREVIEW_DIRECTORY } from './exportPreview';

export { expect };

export type AppOptions = {
  /** Starts the server with the development seed. */
  hasDemoData: boolean;
  safeAreaInsets: SafeAreaInsets;
};

type Fixtures = {
  appUrl: string;
  server: ApiServer;
  api: ApiClient;
  /** Opens the app on a new phone, signed in as `user` or else freshly installed. */
  openApp: (user?: TestUser) => Promise<Page>;
};

export const test = baseTest.extend<AppOptions & Fixtures>({
  hasDemoData: [false, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  async appUrl({}, provide) {
    if (process.env.E2E_APP_URL) return provide(new URL(process.env.E2E_APP_URL).href);

    const staticServer = express().use(express.static(PREVIEW_DIRECTORY));
    // A deep link is a path that only the app knows.
    staticServer.use((_request, response) =>
      response.sendFile('index.html', { root: PREVIEW_DIRECTORY }),
    );
    const listener = staticServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await provide(`http://127.0.0.1:${(listener.address() as AddressInfo).port}/`);
    listener.close();
  },

  async server({ appUrl, hasDemoData }, provide, testInfo) {
    const server = await startApiServer({ appUrl, hasDemoData });
    await provide(server);
    await testInfo.attach('server output', { body: server.getOutput() });
    await server.stop();
  },

  api: ({ server }, provide) => provide(new ApiClient(server.url)),

  async openApp({ browser, appUrl, server, safeAreaInsets }, provide) {
    const pageErrors: string[] = [];

    await provide(async (user) => {
      const page = await createAppPage(browser, {
        appUrl,
        apiUrl: server.url,
        safeAreaInsets,
        user,
      });
      addErrorListener(page, (message) => pageErrors.push(message));
      await page.goto(appUrl);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors, 'errors in the page').toEqual([]);
  },
});
