import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import { createExpoPermission } from './permission';

const CHANNEL_ID = 'alerts';

/** Idempotent. Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Job and equipment alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification raised in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // The tap that launches the app can arrive both as the stored response and as an event.
  let lastTapKey: string | null = null;

  return {
    permission: createExpoPermission({
      get: ExpoNotifications.getPermissionsAsync,
      async request() {
        await createAndroidChannel();
        return ExpoNotifications.requestPermissionsAsync();
      },
    }),

    async show({ id, title, body, data }) {
      await createAndroidChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    onTap(listener) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const tapKey = `${notification.request.identifier} ${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(notification.request.content.data ?? {});
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
