import { screen, waitFor } from '@testing-library/react-native';

import { listUnsentData } from '../../src/stores/unsentData';
import { addLook, addUser, looks } from '../api/records';
import { failNextRequest, pauseRequests } from '../api/requests';
import { comments } from '../api/routes/comments';
import { addConversation, conversations, messages } from '../api/routes/messages';
import { fillField, pressButton } from '../support/actions';
import { renderCommentsSheet, sendComment } from '../support/comments';
import { storedFiles } from '../support/deviceServices';
import { recordClip } from '../support/recording';
import { navigateTo, renderApp, restartApp } from '../support/renderApp';

const COMMENT_ROUTE = 'POST /looks/{id}/comments';
const MESSAGE_ROUTE = 'POST /conversations/{id}/messages';
const MESSAGES_TAB = { name: 'Tabs', params: { screen: 'Messages' } } as const;

async function sendCommentAndClose() {
  addLook();
  await renderCommentsSheet();
  await sendComment('Great coat');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByLabelText('Write a comment')).toBeNull());
}

async function sendMessageAndClose() {
  const user = addUser();
  const params = { conversationId: addConversation(user).id };
  await renderApp({ user, route: { name: 'Conversation', params } });
  await fillField('Write a message', 'Great coat');
  await pressButton('Send');
  await pressButton('Back');
}

describe.each([
  ['comment', COMMENT_ROUTE, sendCommentAndClose, looks, comments],
  ['message', MESSAGE_ROUTE, sendMessageAndClose, conversations, messages],
] as const)('a %s that fails off screen', (name, route, sendAndClose, threads, sentItems) => {
  beforeEach(async () => {
    const resumeRequests = pauseRequests(route);
    failNextRequest(route);
    await sendAndClose();
    resumeRequests();
    await screen.findByText(`Your ${name} wasn't sent. Retry it from Messages.`);
  });

  it('can be retried from Messages', async () => {
    await navigateTo(MESSAGES_TAB);

    await pressButton(`Unsent ${name}`);
    await pressButton('Retry');

    await waitFor(() => expect(listUnsentData()).toEqual([]));
    expect(sentItems.getAll()).toMatchObject([{ body: 'Great coat' }]);
  });

  it('can be discarded once its thread is unavailable', async () => {
    threads.clear();
    await restartApp({ route: MESSAGES_TAB });

    await pressButton(`Unsent ${name}`);
    await pressButton(`Discard unsent ${name}s`);

    expect(listUnsentData()).toEqual([]);
  });
});

it('shows no toast for a failure in an open thread', async () => {
  addLook();
  await renderCommentsSheet();
  failNextRequest(COMMENT_ROUTE);

  await sendComment('Great coat');

  await screen.findByText(/^Not sent/);
  expect(screen.queryByText(/wasn't sent/)).toBeNull();
});

it("discards a deleted look's draft clip from the Comments sheet", async () => {
  addLook();
  await renderCommentsSheet();
  await recordClip(5);
  looks.clear();
  pauseRequests('GET /feed');
  pauseRequests('GET /looks/{id}');
  await restartApp();

  await pressButton(/^Comments/);
  await pressButton('Discard unsent comments');

  expect(listUnsentData()).toEqual([]);
  expect(storedFiles.size).toBe(0);
});
