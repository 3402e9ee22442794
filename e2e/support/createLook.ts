import { expect, type Page } from '@playwright/test';

import { getDemoAssetPath } from './apiClient';
import { closeSheet } from './controls';

type Position = { x: number; y: number };

export async function openGallery(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).tap();
  return fileChooser;
}

/** Adds seed photos, such as `red-suit.jpg`, to an empty draft. */
export async function addPhotos(page: Page, ...fileNames: string[]) {
  const gallery = await openGallery(page);
  await gallery.setFiles(fileNames.map((fileName) => getDemoAssetPath(`photos/${fileName}`)));
  await expect(page.getByText(`${fileNames.length} of 5 photos`)).toBeVisible();
}

export async function openTagging(page: Page) {
  await page.getByRole('button', { name: 'Next: tag products' }).tap();
}

export function getTaggedPhoto(page: Page) {
  return page.getByRole('img', { name: 'Photo to tag' });
}

/** `position` is in fractions of the photo. */
export async function tapPhoto(page: Page, position: Position) {
  const photo = getTaggedPhoto(page);
  const { width, height } = (await photo.boundingBox())!;
  await photo.tap({ position: { x: position.x * width, y: position.y * height } });
}

export async function fillTagForm(page: Page, textByLabel: Record<string, string>) {
  // Unlike fill, a tap waits until the sheet has stopped moving.
  await page.getByRole('textbox', { name: 'Link' }).tap();
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
}

export async function addTag(page: Page, position: Position, textByLabel: Record<string, string>) {
  await tapPhoto(page, position);
  await fillTagForm(page, { Link: 'https://shop.example/product', ...textByLabel });
  await closeSheet(page, 'Add tag');
}
