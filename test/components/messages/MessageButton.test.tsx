import { screen } from '@testing-library/react-native';

import { addUser } from '../../api/records';
import { failNextRequest } from '../../api/requests';
import { pressButton } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function pressMessageOnProfile() {
  const params = { userId: addUser().id };
  await renderApp({ user: addUser(), route: { name: 'UserProfile', params } });
  await pressButton('Message');
}

it('opens the conversation from a profile', async () => {
  await pressMessageOnProfile();

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

it('says that opening a conversation needs a connection', async () => {
  failNextRequest('POST /conversations', 'connection_dropped');

  await pressMessageOnProfile();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
