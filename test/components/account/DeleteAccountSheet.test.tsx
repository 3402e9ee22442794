import { screen } from '@testing-library/react-native';

import { secureTokenStorage } from '../../../src/services/device/secureTokenStorage';
import { addDraftPhoto } from '../../../src/stores/lookDraftStore';
import { addUser, userIdsByToken, users } from '../../api/records';
import { failNextRequest, failRequests } from '../../api/requests';
import { expectEmptyDevice, findWelcomeHeading } from '../../support/accounts';
import { pressButton } from '../../support/actions';
import { DRAFT_PHOTO } from '../../support/createLook';
import { storedFiles } from '../../support/deviceServices';
import { renderApp, restartApp } from '../../support/renderApp';

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

beforeEach(async () => {
  await renderApp({ user: addUser(), route: { name: 'Settings' } });
  await addDraftPhoto(DRAFT_PHOTO);
});

it('removes the account from the server and the device', async () => {
  await deleteAccount();

  await expectEmptyDevice();
  expect(users.size).toBe(0);
});

it('stays signed in when the request fails', async () => {
  failNextRequest('DELETE /me', 'connection_dropped');

  await deleteAccount();

  await screen.findByText(/needs a connection/);
  expect(await secureTokenStorage.getToken()).not.toBeNull();
});

it('completes the deletion when only the response was lost', async () => {
  failNextRequest('DELETE /me', 'response_lost');

  await deleteAccount();

  await screen.findByText('Your account was deleted');
  await expectEmptyDevice();
});

it('deletes the drafts when the outcome is known only after a restart', async () => {
  const restoreRequests = failRequests('GET /me', 'connection_dropped');
  failNextRequest('DELETE /me', 'response_lost');
  await deleteAccount();
  await screen.findByText(/needs a connection/);
  restoreRequests();

  await restartApp();

  await expectEmptyDevice();
});

it('keeps the drafts when a session ends after a deletion that did not happen', async () => {
  failNextRequest('DELETE /me', 'connection_dropped');
  await deleteAccount();
  await screen.findByText(/needs a connection/);
  userIdsByToken.clear();

  await restartApp();

  await findWelcomeHeading();
  expect(storedFiles.size).toBe(1);
});
