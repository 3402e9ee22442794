import { captureScreen } from '../support/captureScreen';
import { closeSheet, openTab, tapButton } from '../support/controls';
import { addPhotos, addTag, fillTagForm, openTagging, tapPhoto } from '../support/createLook';
import { expect, test } from '../support/fixtures';

test.use({ hasDemoData: false });

test('Create look, Edit look and Delete look', async ({ api, openApp }) => {
  test.slow();
  const page = await openApp(await api.createUser('lena'));

  await openTab(page, 'Create');
  await captureScreen(page, 'create-empty');

  await addPhotos(page, 'camel-trench.jpg', 'camel-trench-detail.jpg', 'flat-lay-camel-trench.jpg');
  await page
    .getByRole('textbox', { name: 'Caption' })
    .fill('Trench three ways. Which one is the thing?');
  await captureScreen(page, 'create-photos');

  await tapButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'create-photo-menu');
  await closeSheet(page, 'Close');

  await tapButton(page, 'Discard draft');
  await captureScreen(page, 'create-discard');
  await closeSheet(page, 'Cancel');

  await openTagging(page);
  await addTag(
    page,
    { x: 0.42, y: 0.45 },
    { 'Product name': 'Cotton trench', Coupon: 'SPRING-10' },
  );
  await tapPhoto(page, { x: 0.58, y: 0.66 });
  await fillTagForm(page, {
    Link: 'http://shop.test',
    'Product name': 'Straight jeans',
    Brand: 'Norrby',
    Price: '$54',
  });
  await captureScreen(page, 'create-tag-form');

  await closeSheet(page, 'Close');
  await captureScreen(page, 'create-invalid-tag');

  await tapButton(page, 'Publish');
  await captureScreen(page, 'create-publish-refused');

  await fillTagForm(page, { Link: 'https://shop.example/jeans' });
  await closeSheet(page, 'Done');
  await captureScreen(page, 'create-tagging');

  await page.route('**/media', (route) => route.abort());
  await page.route('**/media', (route) => route.continue(), { times: 2 });
  await tapButton(page, 'Publish');
  await expect(page.getByText("Photo 3 of 3 didn't upload")).toBeVisible();
  await captureScreen(page, 'create-upload-failed');

  await page.route('**/media', (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'image_corrupt' } } }),
  );
  await tapButton(page, 'Retry');
  await expect(page.getByText("Photo 3 of 3 can't be used")).toBeVisible();
  await captureScreen(page, 'create-photo-refused');

  await page.route('**/media', () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'create-uploading');

  await tapButton(page, 'Cancel');
  await page.unrouteAll();
  await page.route('**/looks', (route) =>
    route.fulfill({ status: 429, json: { error: { code: 'look_limit_reached' } } }),
  );
  await tapButton(page, 'Publish');
  await expect(page.getByText("You've posted 20 looks")).toBeVisible();
  await captureScreen(page, 'create-daily-limit');

  await page.route(/\/looks/, (route) => route.abort());
  await tapButton(page, 'Retry');
  await expect(page.getByText("We can't tell yet")).toBeVisible();
  await captureScreen(page, 'create-unconfirmed');

  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await page.getByText('0 opened the link', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'own-look-tag-activity');

  await tapButton(page, 'Edit or delete look');
  await captureScreen(page, 'own-look-menu');

  await tapButton(page, 'Delete look');
  await captureScreen(page, 'own-look-delete');
  await closeSheet(page, 'Cancel');

  await tapButton(page, 'Edit or delete look');
  await closeSheet(page, 'Edit caption and tags');
  await captureScreen(page, 'own-look-edit');
});
