import type { Locator, Route } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { getButton } from './controls';

/** Taps `opener`, and captures its screen while `urlPattern` fails, loads and returns nothing. */
export async function captureStates(
  opener: Locator,
  name: string,
  urlPattern: string,
  emptyTitle: string,
) {
  const page = opener.page();
  await page.route(urlPattern, (route) => route.fulfill({ status: 503 }));
  await opener.tap();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, `${name}-error`);

  const pausedRoutes: Route[] = [];
  await page.route(urlPattern, (route) => pausedRoutes.push(route));
  await getButton(page, 'Retry').tap();
  await captureScreen(page, `${name}-loading`);

  await Promise.all(pausedRoutes.map((route) => route.continue()));
  await page.unroute(urlPattern);
  await page.getByText(emptyTitle).waitFor();
  await captureScreen(page, `${name}-empty`);
}
