import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../services';

const CHANNEL_ID = 'cleaned-links';
/** A notification replaces the previous one with the same identifier. */
const NOTIFICATION_ID = 'last-cleaned-link';

/**
 * Android 13+ reports `denied` both before the first prompt (`canAskAgain` is true) and when the
 * permission is held but notifications are turned off (`granted` is true).
 */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'blocked';
}

export function createNotificationService(): NotificationService {
  // Links are cleaned in the foreground, where notifications are dropped without a handler.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      return convertPermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } }),
      );
    },

    async postNotification(title, body) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Cleaned links',
          importance: Notifications.AndroidImportance.LOW,
          showBadge: false,
        });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: false },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
