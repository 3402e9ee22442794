import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { AppOptions } from '../support/fixtures';

const PHONES = [
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
];

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 180_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, hasDemoData: true },
  projects: PHONES.map((phone) => ({
    name: `${phone.viewport.width}x${phone.viewport.height}`,
    use: phone,
  })),
});
