import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addDraftPhoto } from '../../../src/stores/lookDraftStore';
import { addUser, userIdsByToken } from '../../api/records';
import { type Failure, failNextRequest, failRequests } from '../../api/requests';
import { findWelcomeHeading } from '../../support/accounts';
import { pressButton } from '../../support/actions';
import { storedFiles } from '../../support/deviceServices';
import { renderApp, restartApp } from '../../support/renderApp';

async function deleteAccountWithFailure(failure: Failure) {
  failNextRequest('DELETE /me', failure);
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

async function expectDeletedDrafts() {
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  await waitFor(() => expect(storedFiles.size).toBe(0));
}

beforeEach(async () => {
  await renderApp({ user: addUser(), route: { name: 'Settings' } });
  await addDraftPhoto({ uri: 'draft.jpg', width: 1200, height: 1600 });
});

it('completes the deletion when only the response was lost', async () => {
  await deleteAccountWithFailure('response_lost');

  await screen.findByText('Your account was deleted');
  await expectDeletedDrafts();
});

it('deletes the drafts when the outcome is known only after a restart', async () => {
  const restoreRequests = failRequests('GET /me', 'connection_dropped');
  await deleteAccountWithFailure('response_lost');
  await screen.findByText(/needs a connection/);
  restoreRequests();

  await restartApp();

  await expectDeletedDrafts();
});

it('keeps the drafts when a session ends after a deletion that did not happen', async () => {
  await deleteAccountWithFailure('connection_dropped');
  await screen.findByText(/needs a connection/);
  userIdsByToken.clear();

  await restartApp();

  await findWelcomeHeading();
  expect(storedFiles.size).toBe(1);
});
