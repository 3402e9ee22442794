import { screen } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { findFeedTab } from '../support/accounts';
import { fillField, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function renderEditProfile() {
  const user = addUser({ handle: 'mia_fit', avatarUrl: '/media/avatar.webp' });
  await renderApp({ user, route: { name: 'EditProfile' } });
  return user;
}

it('saves a changed bio without changing the handle or avatar', async () => {
  const user = await renderEditProfile();

  await fillField('Bio (optional)', 'Linen and denim');
  await pressButton('Save');

  await findFeedTab();
  expect(user).toMatchObject({
    handle: 'mia_fit',
    avatarUrl: '/media/avatar.webp',
    bio: 'Linen and denim',
  });
});

it('removes the avatar', async () => {
  const user = await renderEditProfile();

  await pressButton('Change profile photo');
  await pressButton('Remove photo');
  await pressButton('Save');

  await findFeedTab();
  expect(user.avatarUrl).toBeNull();
});

it('closes without a confirmation when nothing changed', async () => {
  await renderEditProfile();

  await pressButton('Back');

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('keeps the changes when discarding is cancelled', async () => {
  await renderEditProfile();
  await fillField('Display name', 'Mia S');

  await pressButton('Back');
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Mia S');
});

it('closes without saving when discarding is confirmed', async () => {
  await renderEditProfile();
  await fillField('Display name', 'Mia S');

  await pressButton('Back');
  await pressButton('Discard changes');

  await findFeedTab();
  expect(getRequests('PUT /me/profile')).toEqual([]);
});
