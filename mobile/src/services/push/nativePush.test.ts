import * as Notifications from 'expo-notifications';
import { createNativePush } from './nativePush';

jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { orderId: 'order-1' } } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

const push = createNativePush();

it.each([
  [true, 'order_alert.wav', 'orders'],
  [false, false, 'orders-silent'],
])('with hasSound=%s uses sound=%s on channel %s', async (hasSound, sound, channelId) => {
  await push.showNotification({ title: 'Title', body: 'Body', orderId: 'order-1', hasSound });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { sound }, trigger: { channelId } },
  ]);
});

it('reports the tap that started the app only once', () => {
  const handler = jest.fn();

  push.onNotificationTap(handler);
  push.onNotificationTap(handler);

  expect(handler.mock.calls).toEqual([['order-1']]);
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a denial with canAskAgain=%s as %s', async (canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });

  expect(await push.getPermission()).toBe(expectedPermission);
});
