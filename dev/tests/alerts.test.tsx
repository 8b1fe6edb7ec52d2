import { act, screen } from '@testing-library/react-native';
import { fetchMissedEvents } from '@/api/eventFeed';
import { useDeviceSettings } from '@/store/deviceSettings';
import { useFakePush } from '../fakePush';
import {
  api,
  renderSignedInApp,
  services,
  streamEvents,
  tapButton,
  tapTab,
} from './support/renderApp';

const listTitles = () => useFakePush.getState().notifications.map(({ title }) => title);

async function renderWithEvents(...statuses) {
  const order = api.insertOrder();
  await renderSignedInApp();
  await screen.findByText('Fahad Salem');
  statuses.forEach((status) => api.insertStatusEvent(order, status));
}

it('alerts once for an event that arrives by both socket and polling', async () => {
  await renderWithEvents('accepted');

  await act(fetchMissedEvents);
  await streamEvents();

  expect(listTitles()).toEqual(['Order #1 was accepted']);
  expect(services.alertSound.playSound).toHaveBeenCalledTimes(1);
});

it('keeps the notification silent while the app plays the sound', async () => {
  await renderWithEvents('accepted');

  await streamEvents();

  expect(useFakePush.getState().notifications).toMatchObject([{ hasSound: false }]);
});

it('plays no sound when muted', async () => {
  await useDeviceSettings.setState({ isSoundOn: false });
  await renderWithEvents('accepted');

  await streamEvents();

  expect(services.alertSound.playSound).not.toHaveBeenCalled();
});

it('alerts in the language of the app', async () => {
  await useDeviceSettings.setState({ language: 'ar' });
  await renderWithEvents('accepted');

  await streamEvents();

  expect(listTitles()).toEqual([expect.stringContaining('تم قبول الطلب')]);
});

it('summarizes more than three missed changes', async () => {
  await renderWithEvents('accepted', 'picked_up', 'in_transit', 'delivered');

  await streamEvents();

  expect(listTitles()).toEqual(['4 order updates']);
});

it('opens the order of the notification that started the app', async () => {
  const order = api.insertOrder();
  services.push.onNotificationTap = (handler) => void handler(order.id);

  await renderSignedInApp();

  expect(await screen.findByText('Finding a delivery company')).toBeOnTheScreen();
});

it('still updates orders when notifications are denied', async () => {
  useFakePush.setState({ permission: 'denied' });
  await renderWithEvents('accepted');

  await streamEvents();

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('links to the system settings when notifications are denied', async () => {
  useFakePush.setState({ permission: 'denied' });
  await renderSignedInApp();

  await tapTab('More');
  await tapButton(/Settings/);

  expect(await screen.findByRole('link', { name: 'Open settings' })).toBeOnTheScreen();
});
