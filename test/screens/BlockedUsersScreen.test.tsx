import { screen, userEvent } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { failNextRequest } from '../api/requests';
import { pressButton } from '../support/actions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

async function renderBlockedUser() {
  const blockedUser = addUser({ handle: 'lena', isBlocked: true });
  await renderApp({ user: addUser(), route: { name: 'BlockedUsers' } });
  return blockedUser;
}

it('removes a user from the list after Unblock', async () => {
  await renderBlockedUser();

  await pressButton('Unblock @lena');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('keeps the user and shows the error when Unblock fails', async () => {
  await renderBlockedUser();
  failNextRequest('DELETE /users/{id}/block');

  await pressButton('Unblock @lena');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('@lena')).toBeOnTheScreen();
});

it("opens a blocked user's profile", async () => {
  const blockedUser = await renderBlockedUser();

  await userEvent.press(await screen.findByText('@lena'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'UserProfile',
    params: { userId: blockedUser.id },
  });
});
