import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { getRequests } from '../api/requests';
import { fillField, pressButton, pressControl } from '../support/actions';
import {
  addTag,
  fillFields,
  fireGesture,
  renderTagging,
  waitForOwnLook,
} from '../support/createLook';

// A 3:4 photo in the 390 by 844 test window.
const PHOTO_SIZE = { width: 390, height: 520 };

async function publishAndGetTags() {
  await pressButton('Publish');
  await waitForOwnLook();
  return getRequests('POST /looks')[0].body.photos.flatMap(({ tags }) => tags);
}

describe('dots', () => {
  it('adds a tag at the tapped fraction of the photo', async () => {
    await renderTagging();

    await fireGesture('tap-photo', { x: PHOTO_SIZE.width * 0.25, y: PHOTO_SIZE.height * 0.75 });
    await fillFields({ Link: 'https://shop.example/tee', 'Product name': 'Knot tee' });
    await pressButton('Add tag');

    expect(await publishAndGetTags()).toMatchObject([
      { x: 0.25, y: 0.75, name: 'Knot tee', url: 'https://shop.example/tee' },
    ]);
  });

  it("moves a dragged dot, up to the photo's edge", async () => {
    await renderTagging();
    await addTag('Knot tee');

    await fireGesture('drag-tag-Knot tee', {
      translationX: 999,
      translationY: PHOTO_SIZE.height / 4,
    });

    expect(await publishAndGetTags()).toMatchObject([{ x: 1, y: 0.75 }]);
  });

  it("moves a dot with a screen reader's action", async () => {
    await renderTagging();
    await addTag('Knot tee');

    fireEvent(
      await screen.findByRole('button', { name: 'Edit tag: Knot tee' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveUp' } },
    );

    expect(await publishAndGetTags()).toMatchObject([{ x: 0.5, y: 0.45 }]);
  });

  it('refuses an eleventh tag on a photo', async () => {
    await renderTagging();
    for (let tagNumber = 1; tagNumber <= 10; tagNumber++) await addTag(`Product ${tagNumber}`);

    await pressButton('Tag a product');

    expect(await screen.findByText('A photo can have up to 10 tags')).toBeOnTheScreen();
    expect(screen.getByText('10 tags')).toBeOnTheScreen();
  });
});

describe('tag form', () => {
  it('leaves no tag when it is closed empty', async () => {
    await renderTagging();
    await pressButton('Tag a product');

    await pressButton('Close');

    expect(await screen.findByText('0 tags')).toBeOnTheScreen();
  });

  it('removes a tag', async () => {
    await renderTagging();
    await addTag('Knot tee');
    await addTag('Cargo trousers');

    await pressButton('Edit tag: Knot tee');
    await pressButton('Remove tag');

    expect(await publishAndGetTags()).toMatchObject([{ name: 'Cargo trousers' }]);
  });

  it('upper-cases a coupon as it is typed', async () => {
    await renderTagging();
    await pressButton('Tag a product');

    await fillField('Coupon code (optional)', 'spring-10');

    expect(screen.getByLabelText('Coupon code (optional)')).toHaveDisplayValue('SPRING-10');
  });

  it('refuses invalid coupon characters without removing them', async () => {
    await renderTagging();

    await addTag('Knot tee', { 'Coupon code (optional)': 'SPRING 10%' });

    expect(await screen.findByText('Use only letters A–Z, numbers and dashes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coupon code (optional)')).toHaveDisplayValue('SPRING 10%');
  });

  it("pastes the link from a shop's share text", async () => {
    await setStringAsync('Look what I found! https://shop.example/tee?ref=Mia\n');
    await renderTagging();
    await pressButton('Tag a product');

    await pressButton('Paste');

    expect(await screen.findByDisplayValue('https://shop.example/tee?ref=Mia')).toBeOnTheScreen();
  });

  it('fills every field from a recent product', async () => {
    await renderTagging();
    await addTag('Knot tee', {
      'Brand (optional)': 'Norrby',
      'Price (optional)': '$24',
      'Coupon code (optional)': 'TEE-5',
    });

    await pressButton('Tag a product');
    await pressButton('Knot tee');
    await pressButton('Add tag');

    const [firstTag, secondTag] = await publishAndGetTags();
    expect(secondTag).toEqual({ ...firstTag, id: expect.any(String), y: 0.3 });
  });
});

it('refuses Publish and opens the invalid tag of another photo', async () => {
  await renderTagging(['1.jpg', '2.jpg']);
  await pressControl(TAB_ROLE, /^Photo 2/);
  await addTag('Knot tee', { Link: 'http://shop.test' });
  await pressButton('Close');
  await pressControl(TAB_ROLE, /^Photo 1/);

  await pressButton('Publish');

  expect(await screen.findByText('Link must start with https')).toBeOnTheScreen();
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('http://shop.test');
  expect(getRequests('POST /media', 'POST /looks')).toEqual([]);
});
