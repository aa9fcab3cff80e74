import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
}));

it('creates a notification channel on Android only', async () => {
  await pushService.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('returns the device token with its platform', async () => {
  expect(await pushService.getToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await pushService.getPermission()).toBe(expected);
});

it('reports the link of the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { link: '/savings' } } } },
  });
  const listener = jest.fn();

  pushService.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/savings');
});
