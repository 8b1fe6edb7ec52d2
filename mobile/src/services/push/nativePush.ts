import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import type { PushService } from './pushService';
import { serverMessages } from './serverMessages';

const SOUND_FILE = 'order_alert.wav';
// An Android channel's sound cannot change, so muting needs a second channel.
const SOUND_CHANNEL_ID = 'orders';
const SILENT_CHANNEL_ID = 'orders-silent';
// Android shows no banner for a notification that has neither a sound nor a vibration.
const VIBRATION_PATTERN_MS = [0, 200];

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(SOUND_CHANNEL_ID, {
    name: i18n.t('alerts.soundChannel'),
    importance,
    sound: SOUND_FILE,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: i18n.t('alerts.silentChannel'),
    importance,
    sound: null,
  });
}

export function createNativePush(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, false would also hide the banner. Each notification names its own sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...serverMessages,

    async showNotification({ title, body, orderId, hasSound }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        content: {
          title,
          body,
          data: { orderId },
          sound: hasSound && SOUND_FILE,
          vibrate: VIBRATION_PATTERN_MS,
        },
        trigger: { channelId: hasSound ? SOUND_CHANNEL_ID : SILENT_CHANNEL_ID },
      });
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    onNotificationTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const orderId = response.notification.request.content.data?.orderId;
        handler(typeof orderId === 'string' ? orderId : null);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async getPermission() {
      // Android 13 can report the status `denied` before it has asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await createChannels();
      await Notifications.requestPermissionsAsync();
    },
  };
}
