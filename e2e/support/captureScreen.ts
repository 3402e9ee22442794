import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';
import type axeCore from 'axe-core';

import { ROOT_DIRECTORY } from './exportPreview';

declare const axe: typeof axeCore;

// A skeleton or a level meter never stops moving, so the wait for a stable frame is bounded.
const MAX_CAPTURE_COUNT = 8;

async function waitForImages(page: Page) {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, bottom, width } = image.getBoundingClientRect();
      const isInViewport = width > 0 && bottom > 0 && top < window.innerHeight;
      return image.complete || !isInViewport;
    }),
  );
}

/** Reanimated animates from JavaScript, so an animation has ended when two captures are equal. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    await waitForImages(page);
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Writes screenshots/<viewport>/<name>.png and checks the screen's accessibility with axe. */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), await captureStableFrame(page));

  // Polls, because a toast that is fading out has a low contrast for a moment.
  await expect.soft
    .poll(() => findSeriousViolations(page), `axe violations on "${name}"`)
    .toEqual([]);
}
