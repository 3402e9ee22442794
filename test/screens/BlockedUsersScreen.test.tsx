import { screen, userEvent } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { failNextRequest } from '../api/requests';
import { getCurrentRoute, renderApp } from '../support/renderApp';

async function renderBlockedUser() {
  const blockedUser = addUser({ handle: 'lena', isBlocked: true });
  await renderApp({ user: addUser(), route: { name: 'BlockedUsers' } });
  const unblockButton = await screen.findByRole('button', { name: 'Unblock @lena' });
  return { blockedUser, unblockButton };
}

it('removes a user from the list after Unblock', async () => {
  const { unblockButton } = await renderBlockedUser();

  await userEvent.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('keeps the user and shows the error when Unblock fails', async () => {
  const { unblockButton } = await renderBlockedUser();
  failNextRequest('DELETE /users/{id}/block');

  await userEvent.press(unblockButton);

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('@lena')).toBeOnTheScreen();
});

it("opens a blocked user's profile", async () => {
  const { blockedUser } = await renderBlockedUser();

  await userEvent.press(screen.getByText('@lena'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'UserProfile',
    params: { userId: blockedUser.id },
  });
});
