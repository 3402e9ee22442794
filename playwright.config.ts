import { defineConfig } from '@playwright/test';
import which from 'which';

import type { AppOptions } from './e2e/support/fixtures';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/exportPreview'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--font-render-hinting=none',
        '--disable-gpu',
        '--disable-quic',
      ],
    },
  },
});
