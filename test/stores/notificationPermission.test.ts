import { waitFor } from '@testing-library/react-native';

import { requestNotificationPermission } from '../../src/stores/notificationPermission';
import { addUser } from '../api/records';
import { getRequests } from '../api/requests';
import {
  DEVICE_TOKEN,
  mockDeviceNotifications,
  setNotificationPermission,
} from '../support/deviceServices';
import { waitForIdleNetwork } from '../support/realtime';
import { renderApp, restartApp } from '../support/renderApp';

it('registers the token at launch when the permission is already granted', async () => {
  setNotificationPermission('granted');

  await renderApp({ user: addUser() });

  await waitFor(() => expect(getRequests('PUT /me/push-token')[0]?.body).toEqual(DEVICE_TOKEN));
  expect(mockDeviceNotifications.requestPermission).not.toHaveBeenCalled();
});

it('does not prompt again after a denial and a restart', async () => {
  setNotificationPermission('denied');
  await renderApp({ user: addUser() });
  requestNotificationPermission();
  await restartApp();

  requestNotificationPermission();

  expect(mockDeviceNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('reads no device token after a denial', async () => {
  setNotificationPermission('denied');
  await renderApp({ user: addUser() });

  requestNotificationPermission();

  await waitForIdleNetwork();
  expect(mockDeviceNotifications.getDeviceToken).not.toHaveBeenCalled();
});
