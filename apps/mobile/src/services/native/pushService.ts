import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { PushPermission, PushService } from '../types';

// Equals `defaultChannel` in app.config.ts.
const ANDROID_CHANNEL_ID = 'payments';

// No foreground handler is set, so the system shows nothing while the app is open: the same
// notification arrives over the WebSocket and appears as a toast.
export const pushService: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    // Before Android 13 the permission is granted without `requestPermission`.
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('push.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}
