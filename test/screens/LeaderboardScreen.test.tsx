import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { leaderboardsByPeriod } from '../api/routes/social';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const route = { name: 'Tabs', params: { screen: 'Leaderboard' } } as const;

function buildEntries(ranks: number[]) {
  return ranks.map((rank) => ({ rank, score: 100 - rank, user: addUser() }));
}

it('shows the empty state for a week without votes', async () => {
  await renderApp({ user: addUser(), route });

  expect(await screen.findByText('No votes yet this week')).toBeOnTheScreen();
});

it('pins a viewer without a score as unranked', async () => {
  leaderboardsByPeriod.set('weekly', { items: buildEntries([1]) });

  await renderApp({ user: addUser(), route });

  expect(await screen.findByText('You · Unranked')).toBeOnTheScreen();
});

it.each([[[1]], [[1, 1]], [[1, 1, 1, 1, 5]]])(
  'shows each creator once for ranks %j',
  async (ranks) => {
    const items = buildEntries(ranks);
    leaderboardsByPeriod.set('weekly', { items });

    await renderApp({ user: addUser(), route });

    for (const { user } of items)
      expect(await screen.findByText(`@${user.handle}`)).toBeOnTheScreen();
    expect(screen.queryByText('No votes yet this week')).toBeNull();
  },
);

it("pins the viewer's rank beyond the top 100", async () => {
  const user = addUser();
  leaderboardsByPeriod.set('weekly', {
    items: buildEntries([1]),
    viewerEntry: { rank: 1204, score: 3, user },
  });

  await renderApp({ user, route });

  expect(await screen.findByRole('button', { name: /You/ })).toHaveTextContent(/^1,204/);
});

it('switches to the all-time board', async () => {
  const user = addUser({ handle: 'lena' });
  leaderboardsByPeriod.set('alltime', { items: [{ rank: 1, score: 9, user }] });
  await renderApp({ user: addUser(), route });

  // On iOS the control is one native view, with no element per segment.
  fireEvent(screen.UNSAFE_getByType(SegmentedControl), 'change', {
    nativeEvent: { selectedSegmentIndex: 1 },
  });

  expect(await screen.findByText('@lena')).toBeOnTheScreen();
});

it("opens a creator's profile", async () => {
  const user = addUser({ handle: 'lena' });
  leaderboardsByPeriod.set('weekly', { items: [{ rank: 1, score: 9, user }] });
  await renderApp({ user: addUser(), route });

  await userEvent.press(await screen.findByText('@lena'));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: user.id } });
});

it('does not show a board whose week has ended', async () => {
  leaderboardsByPeriod.set('weekly', {
    items: buildEntries([1]),
    resetsAt: '2020-01-06T00:00:00.000Z',
  });

  await renderApp({ user: addUser(), route });

  expect(await screen.findByText('No votes yet this week')).toBeOnTheScreen();
});
