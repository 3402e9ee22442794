import { screen } from '@testing-library/react-native';

import { addLook, addUser } from '../api/records';
import { failRequests } from '../api/requests';
import { pressButton } from '../support/actions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const route = { name: 'Tabs', params: { screen: 'OwnProfile' } } as const;

it('shows a new user as unranked, with no followers and no looks', async () => {
  await renderApp({ user: addUser(), route });

  expect(await screen.findByLabelText('THING score 0, Unranked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Followers' })).toHaveTextContent('0Followers');
  expect(await screen.findByText('No looks yet')).toBeOnTheScreen();
});

it.each([
  [1284, 'THING score 1284, #52'],
  [0, 'THING score 0, Unranked'],
])('labels a live score of %i with a snapshot rank as "%s"', async (thingScore, expectedLabel) => {
  await renderApp({ user: addUser({ thingScore, rank: 52 }), route });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['under_review', 'Under review'],
  ['removed', 'Removed'],
] as const)('marks a tile that is hidden as %s', async (hiddenReason, expectedText) => {
  const user = addUser();
  addLook({ creator: user, status: 'hidden', hiddenReason });

  await renderApp({ user, route });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens Look detail from a tile', async () => {
  const user = addUser();
  const look = addLook({ creator: user, thingCount: 212 });
  await renderApp({ user, route });

  await pressButton(/212 THINGs/);

  expect(getCurrentRoute()).toMatchObject({ name: 'LookDetail', params: { lookId: look.id } });
});

it('shows Settings when the profile fails to load', async () => {
  failRequests('GET /users/{id}');

  await renderApp({ user: addUser(), route });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

it('loads the profile on Retry', async () => {
  const restoreRequests = failRequests('GET /users/{id}');
  await renderApp({ user: addUser({ displayName: 'Mia Laurent' }), route });
  await screen.findByRole('button', { name: 'Retry' });
  restoreRequests();

  await pressButton('Retry');

  expect(await screen.findByText('Mia Laurent')).toBeOnTheScreen();
});
