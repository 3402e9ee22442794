import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addUser } from '../api/records';
import { pressButton } from '../support/actions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const route = { name: 'PeopleSearch' } as const;

it('replaces the suggestions with matches', async () => {
  addUser({ handle: 'lena' });
  addUser({ handle: 'noor' });
  await renderApp({ user: addUser(), route });
  await screen.findByText('@noor');

  await userEvent.type(screen.getByRole('searchbox'), ' le');

  await waitFor(() => {
    expect(screen.queryByText('@noor')).not.toBeOnTheScreen();
    expect(screen.getByText('@lena')).toBeOnTheScreen();
  });
});

it("opens a listed user's profile", async () => {
  const lena = addUser({ handle: 'lena' });
  await renderApp({ user: addUser(), route });

  await userEvent.press(await screen.findByText('@lena'));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: lena.id } });
});

it('returns to the suggestions when a search without matches is cleared', async () => {
  addUser({ handle: 'lena' });
  await renderApp({ user: addUser(), route });
  await userEvent.type(screen.getByRole('searchbox'), 'zz');
  await screen.findByText('No one found');

  await pressButton('Clear search');

  expect(await screen.findByText('Top creators')).toBeOnTheScreen();
});
