import { waitFor } from '@testing-library/react-native';

import { requestNotificationPermission } from '../../src/stores/notificationPermission';
import { addUser } from '../api/records';
import { getRequests } from '../api/requests';
import {
  DEVICE_TOKEN,
  mockDeviceNotifications,
  setNotificationPermission,
} from '../support/deviceServices';
import { renderApp, restartApp } from '../support/renderApp';

it('registers the token at launch when the permission is already granted', async () => {
  setNotificationPermission('granted');

  await renderApp({ user: addUser() });

  await waitFor(() => expect(getRequests('PUT /me/push-token')[0]?.body).toEqual(DEVICE_TOKEN));
  expect(mockDeviceNotifications.requestPermission).not.toHaveBeenCalled();
});

it('neither prompts again nor registers a token after a denial', async () => {
  setNotificationPermission('denied');
  await renderApp({ user: addUser() });
  requestNotificationPermission();
  await restartApp();

  requestNotificationPermission();

  expect(mockDeviceNotifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(mockDeviceNotifications.getDeviceToken).not.toHaveBeenCalled();
});
