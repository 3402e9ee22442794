import { screen, waitFor } from '@testing-library/react-native';

import { setDraftCaption } from '../../src/stores/lookDraftStore';
import { getSession } from '../../src/stores/sessionStore';
import { addUser, userIdsByToken } from '../api/records';
import { failNextRequest, getRequests } from '../api/requests';
import { addMagicLink } from '../api/routes/accounts';
import { findFeedTab, findWelcomeHeading } from '../support/accounts';
import { pressButton } from '../support/actions';
import { EMPTY_FEED_TITLE } from '../support/feed';
import { openDeepLink, setInitialUrl } from '../support/mocks/linking';
import { getCurrentRoute, renderApp, restartApp } from '../support/renderApp';

describe('while signed out', () => {
  it('signs in from the link that launched the app', async () => {
    setInitialUrl(addMagicLink(addUser().email));

    await renderApp();

    expect(await findFeedTab()).toBeOnTheScreen();
  });

  it('signs in from a link that arrives in the open app', async () => {
    await renderApp({ route: { name: 'SignIn' } });

    await openDeepLink(addMagicLink(addUser().email));

    expect(await findFeedTab()).toBeOnTheScreen();
  });

  it('ignores the launch link when the system repeats it', async () => {
    setInitialUrl(addMagicLink(addUser().email));
    await renderApp();
    await findFeedTab();

    await restartApp();

    await screen.findByText(EMPTY_FEED_TITLE);
    expect(getRequests('POST /auth/magic/preview', 'POST /auth/magic/verify')).toHaveLength(1);
  });

  it.each(['swingtag://', 'swingtag://other?page=1', 'not a URL'])('ignores %j', async (url) => {
    await renderApp();

    await openDeepLink(url);

    expect(await findWelcomeHeading()).toBeOnTheScreen();
  });

  it.each([
    ['magic_link_expired', 'This link has expired'],
    ['magic_link_used', 'This link was already used'],
    ['magic_link_invalid', "This link doesn't work"],
  ] as const)('offers a new link after %s', async (code, expectedTitle) => {
    await renderApp();
    failNextRequest('POST /auth/magic/verify', { status: 401, code });

    await openDeepLink(addMagicLink('mia@example.com'));
    await screen.findByText(expectedTitle);
    await pressButton('Get a new link');

    expect(await screen.findByRole('button', { name: 'Send the e-mail' })).toBeOnTheScreen();
  });

  it('retries after a connection failure', async () => {
    await renderApp();
    failNextRequest('POST /auth/magic/verify', 'connection_dropped');
    await openDeepLink(addMagicLink(addUser().email));

    await pressButton('Retry');

    expect(await findFeedTab()).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  it("returns to the open screen after the user's own link", async () => {
    const user = addUser();
    await renderApp({ user, route: { name: 'Settings' } });

    await openDeepLink(addMagicLink(user.email));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Settings'));
    expect(getRequests('POST /auth/magic/verify')).toHaveLength(1);
  });

  it("leaves another account's link unused when the user declines to switch", async () => {
    await renderApp({ user: addUser() });
    await openDeepLink(addMagicLink('lena@example.com'));

    await pressButton('Stay signed in');

    await findFeedTab();
    expect(getRequests('POST /auth/magic/verify')).toEqual([]);
  });

  it('names the unsent data that switching would delete', async () => {
    await renderApp({ user: addUser() });
    setDraftCaption('Trench weather');

    await openDeepLink(addMagicLink('lena@example.com'));

    expect(await screen.findByText('Your draft look')).toBeOnTheScreen();
  });

  it('revokes the first session when the user switches account', async () => {
    const otherUser = addUser();
    await renderApp({ user: addUser() });
    await openDeepLink(addMagicLink(otherUser.email));

    await pressButton('Switch account');

    await findFeedTab();
    expect(getSession()?.user.id).toBe(otherUser.id);
    await waitFor(() => expect(userIdsByToken.getAll()).toEqual([otherUser.id]));
  });
});
