import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addLook, addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { addComment } from '../api/routes/comments';
import { renderApp } from '../support/renderApp';

async function renderReceivedComment() {
  const user = addUser();
  addComment(addLook({ creator: user }), { body: 'True to size?' });
  await renderApp({ user, route: { name: 'ReceivedComments' } });
  return screen.findByRole('button', { name: /True to size/ });
}

it('marks the listed comments as read', async () => {
  await renderReceivedComment();

  await waitFor(() => expect(getRequests('POST /me/received-comments/read')).not.toEqual([]));
});

it("opens the look's comments, ready to reply", async () => {
  await userEvent.press(await renderReceivedComment());

  expect(await screen.findByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});
