import { screen, waitFor, within } from '@testing-library/react-native';

import { updateComposerDraft } from '../../src/stores/composerStore';
import { addDraftPhoto, hasLookDraft, setDraftCaption } from '../../src/stores/lookDraftStore';
import { enqueueAction } from '../../src/stores/queueStore';
import { addLook, addUser, userIdsByToken } from '../api/records';
import { failNextRequest, failRequests, pauseRequests } from '../api/requests';
import { addReportGroup } from '../api/routes/safety';
import { expectEmptyDevice, findFeedTab, submitCredentials } from '../support/accounts';
import { pressButton, pressControl } from '../support/actions';
import { DRAFT_PHOTO } from '../support/createLook';
import { renderApp } from '../support/renderApp';

async function renderSettings(user = addUser()) {
  await renderApp({ user, route: { name: 'Settings' } });
  return user;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

describe('notification switches', () => {
  it('change before the server responds', async () => {
    await renderSettings();
    pauseRequests('PUT /me/notification-settings');

    await pressControl('switch', 'Messages');

    await waitFor(() => expect(getSwitch('Messages')).not.toBeChecked());
  });

  it('save a second change that is made while the first is pending', async () => {
    const user = await renderSettings();
    const resumeRequests = pauseRequests('PUT /me/notification-settings');

    await pressControl('switch', 'Messages');
    await pressControl('switch', 'New followers');
    resumeRequests();

    const expectedSettings = { messages: false, comments: true, followers: false };
    await waitFor(() => expect(user.notificationSettings).toEqual(expectedSettings));
  });

  it('revert with a message when saving fails', async () => {
    await renderSettings();
    failNextRequest('PUT /me/notification-settings', 'connection_dropped');

    await pressControl('switch', 'Comments');

    await screen.findByText(/needs a connection/);
    await waitFor(() => expect(getSwitch('Comments')).toBeChecked());
  });
});

describe('the Moderation row', () => {
  it('shows a moderator the number of open reports', async () => {
    addReportGroup();
    addReportGroup();

    await renderSettings(addUser({ role: 'moderator' }));

    const row = screen.getByRole('button', { name: 'Moderation' });
    expect(await within(row).findByText('2')).toBeOnTheScreen();
  });

  it('is absent for other users', async () => {
    await renderSettings();

    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the session without a confirmation when nothing is unsent', async () => {
    await renderSettings();

    await pressButton('Sign out');

    await expectEmptyDevice();
    await waitFor(() => expect(userIdsByToken.size).toBe(0));
  });

  it.each([
    [
      'Unsent votes, saves or follows',
      () => enqueueAction({ type: 'vote', lookId: addLook().id, value: 'thing' }),
    ],
    ['Your draft look', () => setDraftCaption('Trench weather')],
    ['Unsent comments or messages', () => updateComposerDraft('look:1', { text: 'Love it' })],
  ])('first warns of "%s"', async (expectedWarning, addUnsentData) => {
    failRequests('POST /looks/{id}/vote');
    await renderSettings();
    addUnsentData();

    await pressButton('Sign out');

    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  });

  it('deletes drafts and their files after the confirmation', async () => {
    await renderSettings();
    await addDraftPhoto(DRAFT_PHOTO);

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await expectEmptyDevice();
  });

  it('keeps drafts for the next sign-in when the server ends the session', async () => {
    const user = await renderSettings();
    await addDraftPhoto(DRAFT_PHOTO);
    failNextRequest('PUT /me/notification-settings', { status: 401, code: 'session_invalid' });

    await pressControl('switch', 'Messages');
    await submitCredentials('Sign in', user.email);

    await findFeedTab();
    expect(hasLookDraft()).toBe(true);
  });
});
