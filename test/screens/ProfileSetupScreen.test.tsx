import { screen } from '@testing-library/react-native';

import { addUser, addUserWithoutProfile, media } from '../api/records';
import { failNextRequest, failRequests, getRequests } from '../api/requests';
import { findFeedTab, submitCredentials } from '../support/accounts';
import { fillField, pressButton } from '../support/actions';
import { storedFiles } from '../support/deviceServices';
import { setCameraAllowed, setPickedPhotos } from '../support/mocks/expoImagePicker';
import { renderApp, restartApp } from '../support/renderApp';

async function submitProfile(handle = 'mia_fit') {
  await fillField('Handle', handle);
  await fillField('Display name', ' Mia Santos ');
  await pressButton('Start swiping');
}

it('saves "@Mia_Fit " as mia_fit and opens the feed', async () => {
  const user = addUserWithoutProfile();
  await renderApp({ user });

  await submitProfile('@Mia_Fit ');

  await findFeedTab();
  expect(user).toMatchObject({ handle: 'mia_fit', displayName: 'Mia Santos' });
});

it('shows whether the handle is available while it is typed', async () => {
  addUser({ handle: 'mia' });
  await renderApp({ user: addUserWithoutProfile() });

  await fillField('Handle', 'mia');
  await screen.findByText('This handle is taken');
  await fillField('Handle', 'mia_fit');

  await screen.findByLabelText('Handle is available');
  expect(screen.queryByText('This handle is taken')).not.toBeOnTheScreen();
});

it('shows a taken handle on saving when the availability check failed', async () => {
  addUser({ handle: 'mia_fit' });
  failRequests('GET /handles/{handle}');
  await renderApp({ user: addUserWithoutProfile() });

  await submitProfile();

  expect(await screen.findByHintText(/handle is taken/)).toHaveDisplayValue('mia_fit');
});

it('shows an error beside each invalid field and sends nothing', async () => {
  await renderApp({ user: addUserWithoutProfile() });
  await fillField('Handle', 'mía');
  await fillField('Display name', '  ');
  await fillField('Bio (optional)', 'x'.repeat(161));

  await pressButton('Start swiping');

  await screen.findByText('Use 3–20 letters (a–z), numbers or underscores');
  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(screen.getByText('Use 160 characters or fewer')).toBeOnTheScreen();
  expect(getRequests('PUT /me/profile')).toEqual([]);
});

it('keeps the picked avatar after a failed upload and attaches it on retry', async () => {
  const user = addUserWithoutProfile();
  await renderApp({ user });
  setPickedPhotos({ uri: 'selfie.heic' });
  await pressButton('Add profile photo');
  await pressButton('Choose from gallery');
  await screen.findByLabelText('Change profile photo');
  failNextRequest('POST /media', 'connection_dropped');
  await submitProfile();
  await screen.findByText(/needs a connection/);

  await pressButton('Start swiping');

  await findFeedTab();
  expect(media.getAll()).toMatchObject([{ url: user.avatarUrl }]);
  expect(storedFiles.size).toBe(0);
});

it('explains a denied camera permission', async () => {
  setCameraAllowed(false);
  await renderApp({ user: addUserWithoutProfile() });

  await pressButton('Add profile photo');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('returns after a restart until the profile is complete', async () => {
  await renderApp();
  await submitCredentials('Create account', 'mia@example.com');
  await screen.findByText('Make it yours');

  await restartApp();

  expect(screen.getByText('Make it yours')).toBeOnTheScreen();
});
