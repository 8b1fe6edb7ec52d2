import type { OrderEvent } from '@/api/generated';

/** The status changes that arrived together: one when live, several after a gap. */
type PushMessage = { events: OrderEvent[] };

export type OrderNotification = {
  title: string;
  body: string;
  /** null for a summary of several orders. */
  orderId: string | null;
  hasSound: boolean;
};

/** `undetermined` means that the system would show its permission prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The `on` functions return a function that unsubscribes. */
export type PushService = {
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  showNotification: (notification: OrderNotification) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** Also reports the tap that started the app. */
  onNotificationTap: (handler: (orderId: string | null) => void) => () => void;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
};
