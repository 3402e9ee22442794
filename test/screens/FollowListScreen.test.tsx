import { screen, waitFor } from '@testing-library/react-native';

import { useQueueStore } from '../../src/stores/queueStore';
import { addUser } from '../api/records';
import { getRequests } from '../api/requests';
import { followersByUserId } from '../api/routes/social';
import { pressButton } from '../support/actions';
import { waitForIdleNetwork } from '../support/realtime';
import { renderApp } from '../support/renderApp';

it('lists followers, with a Follow button for everyone but the viewer', async () => {
  const user = addUser({ handle: 'mia' });
  const creator = addUser({ followerCount: 2 });
  followersByUserId.set(creator.id, [user, addUser({ handle: 'noor' })]);
  await renderApp({ user, route: { name: 'UserProfile', params: { userId: creator.id } } });

  await pressButton('Followers');

  expect(await screen.findByRole('button', { name: 'Follow @noor' })).toBeOnTheScreen();
  expect(screen.getByText('@mia')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow @mia' })).toBeNull();
});

it('keeps an unfollowed row in the list, so that the user can follow again', async () => {
  const user = addUser();
  addUser({ handle: 'noor', isFollowing: true });
  await renderApp({
    user,
    route: { name: 'FollowList', params: { userId: user.id, relation: 'following' } },
  });

  await pressButton('Unfollow @noor');
  await waitFor(() => expect(useQueueStore.getState().entries).toEqual([]));
  await waitForIdleNetwork();

  expect(await screen.findByRole('button', { name: 'Follow @noor' })).toBeOnTheScreen();
  expect(getRequests('GET /users/{id}/following')).toHaveLength(1);
});
