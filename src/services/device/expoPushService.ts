import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';

import type { PushPermission, PushService } from './deviceServices';

const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Expo issues push tokens only to a build that belongs to an EAS project. */
function hasProjectId(): boolean {
  return Boolean(Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas);
}

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('pushChannelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const expoPushService: PushService = {
  async getPermission() {
    if (!hasProjectId()) return 'unavailable';
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    if (!hasProjectId()) return 'unavailable';
    // Android 13 shows the permission prompt only after a channel exists.
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    // Android 12 and older grant the permission without a request.
    await createAndroidChannel();
    const { data } = await Notifications.getExpoPushTokenAsync();
    return data;
  },

  async unregister() {
    if (!hasProjectId()) return;
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToReceived(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  subscribeToOpened(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // An uncleared response would open again for the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  openSystemSettings: openSettings,
};
