import { screen, waitFor } from '@testing-library/react-native';

import { addLook, addUser, looks } from '../api/records';
import { failNextRequest, getRequests } from '../api/requests';
import { fillField, pressButton } from '../support/actions';
import { waitForOwnLook } from '../support/createLook';
import { buildPhoto, buildTag } from '../support/factories';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const TAG = buildTag({ name: 'Cotton trench' });

async function renderOwnLook(menuItem: 'Edit caption and tags' | 'Delete look') {
  const user = addUser();
  const look = addLook({
    creator: user,
    caption: 'Old caption',
    photos: [buildPhoto({ tags: [TAG] })],
  });
  await renderApp({ user, route: { name: 'LookDetail', params: { lookId: look.id } } });
  await pressButton('Edit or delete look');
  await pressButton(menuItem);
  return look;
}

describe('editing', () => {
  it('shows a saved caption on Look detail', async () => {
    await renderOwnLook('Edit caption and tags');

    await fillField('Caption', 'New caption');
    await pressButton('Save changes');

    await waitForOwnLook();
    expect(screen.getByText('New caption')).toBeOnTheScreen();
  });

  it('keeps the id of an edited tag', async () => {
    const look = await renderOwnLook('Edit caption and tags');

    await pressButton('Edit tag: Cotton trench');
    await fillField('Coupon code (optional)', 'autumn-20');
    await pressButton('Done');
    await pressButton('Save changes');

    await waitForOwnLook();
    expect(look.photos[0].tags).toMatchObject([{ id: TAG.id, couponCode: 'AUTUMN-20' }]);
  });

  it('refuses to save an invalid tag', async () => {
    await renderOwnLook('Edit caption and tags');
    await pressButton('Edit tag: Cotton trench');
    await fillField('Product name', ' ');
    await pressButton('Close');

    await pressButton('Save changes');

    expect(await screen.findByText('Enter the product name')).toBeOnTheScreen();
    expect(getRequests('PATCH /looks/{id}')).toEqual([]);
  });

  it('keeps the changes when saving fails', async () => {
    await renderOwnLook('Edit caption and tags');
    failNextRequest('PATCH /looks/{id}');

    await fillField('Caption', 'New caption');
    await pressButton('Save changes');

    expect(await screen.findByText("Your changes weren't saved")).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('New caption');
  });

  it('discards unsaved changes after a confirmation', async () => {
    await renderOwnLook('Edit caption and tags');
    await fillField('Caption', 'New caption');

    await pressButton('Back');
    await pressButton('Discard changes');

    await waitForOwnLook();
    expect(screen.getByText('Old caption')).toBeOnTheScreen();
  });

  it('leaves without a confirmation when nothing changed', async () => {
    await renderOwnLook('Edit caption and tags');
    await pressButton('Edit tag: Cotton trench');
    await pressButton('Done');

    await pressButton('Back');

    expect(getCurrentRoute()?.name).toBe('LookDetail');
  });
});

describe('deleting', () => {
  it('deletes the look and leaves Look detail', async () => {
    await renderOwnLook('Delete look');

    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Feed'));
    expect(looks.size).toBe(0);
  });

  it('stays on the look when the request fails', async () => {
    await renderOwnLook('Delete look');
    failNextRequest('DELETE /looks/{id}', 'connection_dropped');

    await pressButton('Delete');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('LookDetail');
  });
});
