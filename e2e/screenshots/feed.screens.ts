import { captureScreen } from '../support/captureScreen';
import { EMPTY_FEED_TITLE, getCaptionButton, getLookPhoto, getVoteButton } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/touch';

const EXTREME_PHOTOS = [
  { name: 'white', background: 'white', width: 450, height: 600 },
  { name: 'black', background: 'black', width: 450, height: 600 },
  {
    name: 'landscape',
    background: 'repeating-conic-gradient(teal 0 5%, gold 0 10%)',
    width: 800,
    height: 450,
  },
];

test('feed and shopping', async ({ api, openApp }) => {
  const page = await openApp(await api.logInDemoUser('mia'));
  await getLookPhoto(page).waitFor();
  await captureScreen(page, 'feed-first-use');

  await getVoteButton(page, 'THING').tap();
  await page.getByRole('button', { name: /^Undo\./ }).tap();
  await captureScreen(page, 'feed-card');

  const touch = await startTouch(getLookPhoto(page), { x: 0.5, y: 0.12 });
  await touch.moveBy({ x: 130 });
  await captureScreen(page, 'feed-swiping-right');
  await touch.moveBy({ x: -240 });
  await captureScreen(page, 'feed-swiping-left');
  await touch.moveBy({ x: 110 });
  await touch.release();

  await page.getByRole('button', { name: /^Shop \d/ }).tap();
  const productRow = page.getByRole('dialog').getByRole('button', { name: /Code$/ }).first();
  await productRow.waitFor();
  await captureScreen(page, 'shop-the-look');
  await productRow.tap();
  await page.getByRole('button', { name: 'Copy code' }).tap();
  await captureScreen(page, 'shop-product');

  await page.reload();
  await getCaptionButton(page).tap();
  await getVoteButton(page, 'THING').tap();
  await captureScreen(page, 'look-detail');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.context().setOffline(true);
  await getVoteButton(page, 'THING').tap();
  await expect(page.getByText('Offline. 1 vote will send later.')).toBeVisible();
  await captureScreen(page, 'feed-offline');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('feed states', async ({ api, openApp }) => {
    const page = await openApp(await api.createUser('mia_fit'));
    await page.getByText(EMPTY_FEED_TITLE).waitFor();
    await captureScreen(page, 'feed-empty');

    await page.getByRole('tab', { name: 'Following' }).tap();
    await page.getByRole('button', { name: 'Find creators' }).waitFor();
    await captureScreen(page, 'feed-following-empty');

    await page.route('**/feed?*', (route) => route.fulfill({ status: 503 }));
    await page.getByRole('tab', { name: 'For You' }).tap();
    await page.getByText("This didn't load").waitFor();
    await captureScreen(page, 'feed-error');

    await page.route('**/feed?*', () => undefined);
    await page.getByRole('button', { name: 'Retry' }).tap();
    await captureScreen(page, 'feed-loading');

    await page.unroute('**/feed?*');
    await page.reload();
    await page.getByText(EMPTY_FEED_TITLE).waitFor();
    await page.context().setOffline(true);
    await page.getByText("You're offline").waitFor();
    await captureScreen(page, 'feed-offline-empty');
  });

  test('white, black and landscape photos', async ({ api, browser, openApp }, testInfo) => {
    const creator = await api.createUser('lena');
    const canvasPage = await browser.newPage();
    const photoPaths: string[] = [];
    for (const { name, background, ...size } of EXTREME_PHOTOS) {
      const path = testInfo.outputPath(`${name}.png`);
      await canvasPage.setViewportSize(size);
      await canvasPage.setContent(`<html style="height: 100%; background: ${background}">`);
      await canvasPage.screenshot({ path });
      photoPaths.push(path);
    }
    const tags = [
      { y: 0.3, priceText: '$320' },
      { name: 'Loafers', y: 0.7, couponCode: 'TEN' },
    ];
    await api.createLook(creator, { photoPaths, tags });

    const page = await openApp(await api.createUser('mia_fit'));
    await getLookPhoto(page).waitFor();
    for (const [photoIndex, { name }] of EXTREME_PHOTOS.entries()) {
      if (photoIndex > 0) await page.getByRole('button', { name: 'Next photo' }).tap();
      await captureScreen(page, `feed-${name}-photo`);
    }
  });

  test('render error', async ({ api, openApp }) => {
    const page = await openApp(await api.createUser('mia_fit'));
    await page.getByText(EMPTY_FEED_TITLE).waitFor();
    const look = await api.createLook(await api.createUser('lena'));
    // React throws when it renders an object as text, and logs the error that the app catches.
    await page.route('**/feed?*', (route) =>
      route.fulfill({ json: { items: [{ ...look, caption: {} }] } }),
    );
    await page.evaluate(() => (console.error = () => undefined));

    await page.getByRole('button', { name: 'Refresh' }).tap();
    await page.getByText('Something went wrong').waitFor();
    await captureScreen(page, 'recovery');
  });

  test('longest text', async ({ api, server, openApp }) => {
    const creator = await api.createUser('wardrobe_of_marianne');
    const look = await api.createLook(creator, {
      caption: 'Wool, cotton and one very long story about a coat. '.repeat(6).slice(0, 300),
      tags: [
        {
          name: 'Double-breasted water-repellent organic cotton gabardine trench with storm flaps',
          brand: 'The Northumberland and Westmorland Weatherproof Clothing Co.',
          priceText: 'from $1,249.99, was $1,899.99',
          couponCode: 'WINTER-WARDROBE-WEEKEND-2027-X',
        },
      ],
    });
    await server.runQuery(
      'update looks set thing_count = 912345, nothing_count = 123456, comment_count = 123456',
    );
    const page = await openApp(await api.createUser('mia_fit'));
    await getLookPhoto(page).waitFor();
    await captureScreen(page, 'feed-long-text');

    await page.getByRole('button', { name: /^Tag:/ }).tap();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'shop-product-long-text');

    await page.getByRole('button', { name: 'Close' }).tap();
    await getCaptionButton(page).tap();
    await getVoteButton(page, 'NOTHING').tap();
    await captureScreen(page, 'look-detail-long-text');

    await api.sendRequest(creator, 'DELETE', `/looks/${look.id}`);
    await getVoteButton(page, 'THING').tap();
    await page.getByText('This look is no longer available').waitFor();
    await captureScreen(page, 'look-detail-gone');
  });
});
