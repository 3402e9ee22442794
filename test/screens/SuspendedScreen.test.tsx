import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { addUser, users } from '../api/records';
import { addMagicLink } from '../api/routes/accounts';
import { disconnectUser } from '../api/sockets';
import { findFeedTab, findWelcomeHeading, submitCredentials } from '../support/accounts';
import { pressButton } from '../support/actions';
import { setAppState } from '../support/mocks/appState';
import { openDeepLink } from '../support/mocks/linking';
import { waitForRoomJoin } from '../support/realtime';
import { renderApp } from '../support/renderApp';

function findNotice() {
  return screen.findByText('Your account is suspended');
}

it('is all that a suspended user sees after signing in', async () => {
  await renderApp();

  await submitCredentials('Sign in', addUser({ status: 'suspended' }).email);

  await findNotice();
  expect(screen.queryByRole(TAB_ROLE, { name: 'Feed', includeHiddenElements: true })).toBeNull();
});

it('replaces the password form after a password link', async () => {
  await renderApp();

  await openDeepLink(
    addMagicLink(addUser({ status: 'suspended' }).email, { purpose: 'set_password' }),
  );

  expect(await findNotice()).toBeOnTheScreen();
});

it.each(['Settings', 'CommunityRules'] as const)(
  'replaces %s when the server closes the socket',
  async (name) => {
    const user = addUser();
    await renderApp({ user, route: { name } });
    await waitForRoomJoin(`user:${user.id}`);

    user.status = 'suspended';
    disconnectUser(user.id);

    expect(await findNotice()).toBeOnTheScreen();
  },
);

it('opens the feed once the suspension is reversed', async () => {
  const user = addUser({ status: 'suspended' });
  await renderApp({ user });
  await findNotice();
  await setAppState('background');

  user.status = 'active';
  await setAppState('active');

  expect(await findFeedTab()).toBeOnTheScreen();
});

it('signs out', async () => {
  await renderApp({ user: addUser({ status: 'suspended' }) });

  await pressButton('Sign out');

  expect(await findWelcomeHeading()).toBeOnTheScreen();
});

it('deletes the account', async () => {
  const user = addUser({ status: 'suspended' });
  await renderApp({ user });

  await pressButton('Delete account');
  await pressButton('Delete my account');

  await findWelcomeHeading();
  expect(users.has(user.id)).toBe(false);
});
