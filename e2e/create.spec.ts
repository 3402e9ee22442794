import type { Page } from '@playwright/test';

import type { LookPage } from '../src/types/api.generated';
import type { ApiClient, TestUser } from './support/apiClient';
import { closeSheet, openTab } from './support/controls';
import {
  addPhotos,
  addTag,
  fillTagForm,
  getTaggedPhoto,
  openGallery,
  openTagging,
  tapPhoto,
} from './support/createLook';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';

const CENTER = { x: 0.5, y: 0.5 };

async function startTagging(api: ApiClient, openApp: (user: TestUser) => Promise<Page>) {
  const creator = await api.createUser('lena');
  const page = await openApp(creator);
  await openTab(page, 'Create');
  await addPhotos(page, 'camel-trench.jpg');
  await openTagging(page);
  return { creator, page };
}

async function publishLook(page: Page, buttonName = 'Publish') {
  // Chromium drops a tap that closely follows a fast drag.
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('button', { name: 'Edit or delete look' })).toBeVisible();
}

async function getPublishedLooks(api: ApiClient, creator: TestUser) {
  return (await api.sendRequest<LookPage>(creator, 'GET', `/users/${creator.id}/looks`)).items;
}

test("a viewer opens a published look's tag in the feed and copies its coupon", async ({
  api,
  openApp,
}) => {
  const { page: creatorPage } = await startTagging(api, openApp);
  await addTag(creatorPage, CENTER, { 'Product name': 'Cotton trench', Coupon: 'spring-10' });
  await publishLook(creatorPage);

  const viewerPage = await openApp(await api.createUser('mia'));
  await viewerPage.getByRole('button', { name: 'Tag: Cotton trench' }).tap();
  await expect(
    viewerPage.getByRole('dialog').getByText('SPRING-10', { exact: true }),
  ).toBeVisible();
  await viewerPage.getByRole('button', { name: 'Copy code' }).tap();

  await expect
    .poll(() => viewerPage.evaluate(() => navigator.clipboard.readText()))
    .toBe('SPRING-10');
});

test('Publish is refused while a tag has an http link', async ({ api, openApp }) => {
  const { creator, page } = await startTagging(api, openApp);
  await tapPhoto(page, CENTER);
  await fillTagForm(page, { Link: 'http://shop.test', 'Product name': 'Cotton trench' });
  await closeSheet(page, 'Close');

  await page.getByRole('button', { name: 'Publish' }).tap();

  await expect(page.getByRole('dialog', { name: 'Fix this tag' })).toContainText(
    'Link must start with https',
  );
  expect(await getPublishedLooks(api, creator)).toEqual([]);
});

test('a dragged dot is published where it was dropped', async ({ api, openApp }) => {
  const { creator, page } = await startTagging(api, openApp);
  await addTag(page, CENTER, { 'Product name': 'Cotton trench' });
  const { width, height } = (await getTaggedPhoto(page).boundingBox())!;

  const touch = await startTouch(page.getByRole('button', { name: 'Edit tag: Cotton trench' }));
  await touch.moveBy({ x: 0.3 * width, y: -0.2 * height });
  await touch.release();
  await publishLook(page);

  expect(await getPublishedLooks(api, creator)).toMatchObject([
    { photos: [{ tags: [{ x: expect.closeTo(0.8, 1), y: expect.closeTo(0.3, 1) }] }] },
  ]);
});

test('a draft survives a failed upload and a restart, and uploads only its missing photo', async ({
  api,
  server,
  openApp,
}) => {
  const creator = await api.createUser('lena');
  const page = await openApp(creator);
  await openTab(page, 'Create');
  await addPhotos(page, 'camel-trench.jpg', 'red-suit.jpg');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Two ways');
  await openTagging(page);
  await addTag(page, CENTER, { 'Product name': 'Cotton trench' });
  await page.route('**/media', (route) => route.abort());
  await page.route('**/media', (route) => route.continue(), { times: 1 });
  await page.getByRole('button', { name: 'Publish' }).tap();
  await expect(page.getByText("Photo 2 of 2 didn't upload")).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Create');
  await openTagging(page);
  await publishLook(page);

  expect(await getPublishedLooks(api, creator)).toMatchObject([
    { caption: 'Two ways', photos: [{ tags: [{ name: 'Cotton trench' }] }, { tags: [] }] },
  ]);
  expect(await server.runQuery('select id from media')).toHaveLength(2);
});

test('a lost publish response shows the look, which exists once', async ({ api, openApp }) => {
  const { creator, page } = await startTagging(api, openApp);
  await page.route(
    '**/looks',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await publishLook(page);

  expect(await getPublishedLooks(api, creator)).toHaveLength(1);
});

test('Retry uploads a photo again when its first upload has expired', async ({
  api,
  server,
  openApp,
}) => {
  const { creator, page } = await startTagging(api, openApp);
  await page.route('**/looks', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Publish' }).tap();
  await expect(page.getByText("Your look wasn't published")).toBeVisible();
  await server.runQuery('delete from media');

  await publishLook(page, 'Retry');

  expect(await getPublishedLooks(api, creator)).toHaveLength(1);
});

test('a corrupt file is refused and leaves the draft unchanged', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser('lena'));
  await openTab(page, 'Create');
  await addPhotos(page, 'camel-trench.jpg');

  const gallery = await openGallery(page);
  await gallery.setFiles({
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText("That photo couldn't be added")).toBeVisible();
  await expect(page.getByText('1 of 5 photos')).toBeVisible();
});

test('editing changes the caption and tags, and a kept tag keeps its events', async ({
  api,
  openApp,
}) => {
  const { creator, page } = await startTagging(api, openApp);
  await addTag(page, CENTER, { 'Product name': 'Cotton trench' });
  await publishLook(page);
  const [look] = await getPublishedLooks(api, creator);
  const keptTagId = look.photos[0].tags[0].id;
  await api.sendRequest(await api.createUser('mia'), 'POST', `/tags/${keptTagId}/events`, {
    kind: 'open_link',
  });

  await page.getByRole('button', { name: 'Edit or delete look' }).tap();
  await closeSheet(page, 'Edit caption and tags');
  await addTag(page, { x: 0.5, y: 0.9 }, { 'Product name': 'Loafers' });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Now with loafers');
  await publishLook(page, 'Save changes');

  await expect(page.getByText('Now with loafers')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tag: Loafers' })).toBeVisible();
  expect(await api.sendRequest(creator, 'GET', `/looks/${look.id}/tag-stats`)).toMatchObject({
    items: [{ tagId: keptTagId, openCount: 1 }, { openCount: 0 }],
  });
});

test('deleting a look removes it and leaves its screen', async ({ api, openApp }) => {
  const { creator, page } = await startTagging(api, openApp);
  await publishLook(page);

  await page.getByRole('button', { name: 'Edit or delete look' }).tap();
  await page.getByRole('button', { name: 'Delete look', exact: true }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByRole('tab', { name: 'Create' })).toBeVisible();
  expect(await getPublishedLooks(api, creator)).toEqual([]);
});
