import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { failNextRequest, failRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import type { TestUser } from '../support/factories';
import { navigateTo, renderApp, setOnline } from '../support/renderApp';

async function openProfile(creator: TestUser, user = addUser()) {
  await renderApp({ user, route: { name: 'UserProfile', params: { userId: creator.id } } });
}

it('follows the user', async () => {
  const creator = addUser({ handle: 'lena' });
  await openProfile(creator);

  await pressButton('Follow @lena');

  await waitFor(() => expect(creator.isFollowing).toBe(true));
});

it('unfollows the user', async () => {
  const creator = addUser({ handle: 'lena', isFollowing: true, followerCount: 1 });
  await openProfile(creator);

  await pressButton('Unfollow @lena');

  await waitFor(() => expect(creator.isFollowing).toBe(false));
});

it('shows an offline follow in the counts of both profiles', async () => {
  const creator = addUser({ handle: 'lena', followerCount: 41 });
  const ownProfileRoute = { name: 'Tabs', params: { screen: 'OwnProfile' } } as const;
  await renderApp({ user: addUser({ followingCount: 7 }), route: ownProfileRoute });
  await screen.findByRole('button', { name: 'Following' });
  await navigateTo({ name: 'UserProfile', params: { userId: creator.id } });
  const followButton = await screen.findByRole('button', { name: 'Follow @lena' });
  await setOnline(false);

  await userEvent.press(followButton);

  expect(screen.getByRole('button', { name: 'Followers' })).toHaveTextContent('42Followers');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Following' })).toHaveTextContent('8Following');
});

it('reverts a refused follow with a toast', async () => {
  failNextRequest('PUT /users/{id}/follow', { status: 403, code: 'forbidden' });
  await openProfile(addUser({ handle: 'lena' }));

  await pressButton('Follow @lena');

  expect(await screen.findByText(/A follow didn't go through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow @lena' })).toBeOnTheScreen();
});

it('offers Unblock and disables Message on a blocked profile', async () => {
  await openProfile(addUser({ handle: 'lena', isBlocked: true }));

  expect(await screen.findByText('You blocked this account')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unblock @lena' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Message/ })).toBeDisabled();
});

it('offers Report on an unavailable profile', async () => {
  failRequests('GET /users/{id}', { status: 404, code: 'not_found' });
  await openProfile(addUser());
  await screen.findByText("This account isn't available");

  await pressButton('Report');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

it("offers Edit profile instead of Follow on the viewer's own profile", async () => {
  const user = addUser();

  await openProfile(user, user);

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Follow @/ })).toBeNull();
});
