import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { text } from './i18n';
import type { NotificationSystem, Permission } from './NotificationSystem';

function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const system: NotificationSystem = {
  permission: async () => permissionOf(await getPermissionsAsync()),
  async ask() {
    // Android shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      const channel = { name: text('title'), importance: AndroidImportance.HIGH };
      await setNotificationChannelAsync('messages', channel);
    }
    return permissionOf(await requestPermissionsAsync());
  },
  setBadge: async (count) => setBadgeCountAsync(count),
  openSettings: () => void openSettings(),
};
