import { create } from 'zustand';
import type { OrderNotification, PushPermission, PushService } from '@/services/push/pushService';
import { serverMessages } from '@/services/push/serverMessages';

type FakePushState = {
  permission: PushPermission;
  notifications: OrderNotification[];
  tapNotification: ((orderId: string | null) => void) | null;
};

export const useFakePush = create<FakePushState>(() => ({
  permission: 'granted',
  notifications: [],
  tapNotification: null,
}));

/** Takes real messages from the server, and keeps their notifications in a list. */
export const fakePush: PushService = {
  ...serverMessages,

  async showNotification(notification) {
    const { permission, notifications } = useFakePush.getState();
    if (permission === 'granted')
      useFakePush.setState({ notifications: [...notifications, notification] });
  },

  dismissNotifications: async () => useFakePush.setState({ notifications: [] }),

  onNotificationTap(handler) {
    useFakePush.setState({ tapNotification: handler });
    return () => useFakePush.setState({ tapNotification: null });
  },

  getPermission: async () => useFakePush.getState().permission,

  async requestPermission() {
    if (useFakePush.getState().permission === 'undetermined')
      useFakePush.setState({ permission: 'granted' });
  },
};
