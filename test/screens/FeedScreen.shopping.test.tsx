import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';

import type { ProductTag } from '../../src/types/api.generated';
import { addLook } from '../api/records';
import { getRequests, pauseRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import { buildPhoto, buildTag } from '../support/factories';
import { findLookPhoto, renderFeed } from '../support/feed';

async function renderLookWithTags(...tagsByPhoto: Partial<ProductTag>[][]) {
  const look = addLook({
    photos: tagsByPhoto.map((tags) => buildPhoto({ tags: tags.map(buildTag) })),
  });
  await renderFeed(look);
  return look;
}

async function openProductSheet(tag: Partial<ProductTag>) {
  await renderLookWithTags([tag]);
  await pressButton(/^Tag:/);
}

describe('tags on a card', () => {
  it('hides the dots when the photo is tapped', async () => {
    const look = await renderLookWithTags([{ name: 'Trench' }]);
    const dot = await screen.findByLabelText('Tag: Trench');

    await userEvent.press(await findLookPhoto(look));

    expect(dot).not.toBeOnTheScreen();
  });

  it('shows only the tags of the current photo', async () => {
    await renderLookWithTags([{ name: 'Trench' }], [{ name: 'Loafers' }]);

    await pressButton('Next photo');

    expect(await screen.findByLabelText('Tag: Loafers')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Tag: Trench')).not.toBeOnTheScreen();
  });

  it('opens a product of another photo from Shop the look', async () => {
    await renderLookWithTags([], [{ name: 'Loafers', couponCode: 'SOLE-5' }]);
    await pressButton('Shop 1 product');

    await userEvent.press(await screen.findByText('Loafers'));

    expect(await screen.findByText('SOLE-5')).toBeOnTheScreen();
  });
});

describe('Product sheet', () => {
  it('copies the code without waiting for the tag event', async () => {
    pauseRequests('POST /tags/{id}/events');
    await openProductSheet({ couponCode: 'SPRING-10' });

    await pressButton('Copy code');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('SPRING-10');
    expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  });

  it('opens the link as entered, with only its scheme lower-cased', async () => {
    await openProductSheet({ url: 'Https://Shop.example/Coat?Ref=A' });

    await pressButton('Shop');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://Shop.example/Coat?Ref=A',
      expect.anything(),
    );
  });

  it.each([
    ['copy_code', 'Copy code'],
    ['open_link', 'Shop'],
  ])('logs a %s event for %s', async (kind, label) => {
    await openProductSheet({ couponCode: 'SPRING-10' });

    await pressButton(label);

    await waitFor(() =>
      expect(getRequests('POST /tags/{id}/events')).toMatchObject([{ body: { kind } }]),
    );
  });

  it("names the link's host", async () => {
    await openProductSheet({ url: 'https://www.maren.example/dress' });

    expect(await screen.findByText('maren.example')).toBeOnTheScreen();
  });

  it('has no Copy code button without a coupon', async () => {
    await openProductSheet({ couponCode: null });

    await screen.findByLabelText('Shop');
    expect(screen.queryByLabelText('Copy code')).not.toBeOnTheScreen();
  });
});
