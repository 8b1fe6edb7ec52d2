import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as addresses from '@/features/addresses/formatAddress';
import {
  api,
  closeApp,
  renderApp,
  renderSignedInApp,
  streamEvents,
  tapButton,
} from './support/renderApp';

async function renderOrders(orderCount) {
  const orders = Array.from({ length: orderCount }, () => api.insertOrder());
  await renderSignedInApp();
  await screen.findAllByText('Fahad Salem');
  return orders;
}

afterEach(() => jest.restoreAllMocks());

it('shows cached orders before any response arrives', async () => {
  await renderOrders(1);
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain('Fahad'));
  await closeApp();
  for (const route of Object.keys(api.handlers)) api.handlers[route] = () => new Promise(() => {});

  await renderApp();

  expect(await screen.findByText('Fahad Salem')).toBeOnTheScreen();
});

it('mounts under 40 rows in the middle of 5,000 orders', async () => {
  api.orderPageSize = 5_000;
  await renderOrders(5_000);

  fireEvent.scroll(screen.getAllByText('Fahad Salem')[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: 300_000 },
      contentSize: { width: 390, height: 600_000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  await screen.findAllByText(/^#[23]\d{3} /);
  expect(screen.getAllByText('Fahad Salem').length).toBeLessThan(40);
});

it('renders only the row whose status changed', async () => {
  const [, order] = await renderOrders(4);
  // Every render of a row formats its address once.
  const formatAddress = jest.spyOn(addresses, 'formatAddress');

  api.insertStatusEvent(order, 'accepted');
  await streamEvents();

  await screen.findByText('Accepted');
  expect(formatAddress.mock.calls.map(([{ id }]) => id)).toEqual([order.id]);
});

it('shows a new position without refetching a list', async () => {
  const order = api.insertOrder({ status: 'in_transit' });
  await renderSignedInApp();
  await tapButton(/Fahad Salem/);
  await screen.findByText('On the way to Salmiya');
  const requestCount = api.getRequestBodies('GET /orders').length;

  api.positions = [{ order_id: order.id, lat: 29.3, lng: 48, at: order.created_at }];
  await streamEvents();

  expect(await screen.findByText('29.30000, 48.00000')).toBeOnTheScreen();
  expect(api.getRequestBodies('GET /orders')).toHaveLength(requestCount);
});

it('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const formatAddress = jest.spyOn(addresses, 'formatAddress').mockImplementation(() => {
    throw new Error('formatAddress failed');
  });
  api.insertOrder();
  await renderSignedInApp();
  await screen.findByText('Something went wrong');
  formatAddress.mockRestore();

  await tapButton('Back to the start');

  expect(await screen.findByText('Fahad Salem')).toBeOnTheScreen();
});
