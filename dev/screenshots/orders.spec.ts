import { SEEDED_OWNER_EMAIL, test } from './fixtures';

const ACTIVE_ORDERS = [
  ['in_transit', 'Mariam Khaled', 'مريم خالد', 'salwa', 'car'],
  ['picked_up', 'Dana Yousef', 'دانة يوسف', 'mishref', 'any'],
  [
    'accepted',
    'عبدالرحمن عبدالعزيز عبدالله محمد المطيري وإخوانه للتجارة',
    'Abdulrahman Abdulaziz Mohammed Al-Mutairi and Brothers Trading',
    'jabriya',
    'bike',
  ],
];

test('active orders @main', async ({ api, app, context, strings, captureScreen }) => {
  await api.createReadyBusiness('50');
  await api.advanceOrder(await api.createOrder({ cod_kwd: '96.250' }), 'delivered');
  for (const [status, englishName, arabicName, area, vehicle] of ACTIVE_ORDERS) {
    const customer_name = app.isArabic ? arabicName : englishName;
    await api.advanceOrder(await api.createOrder({ customer_name, area, vehicle }), status);
  }
  await api.createOrder({ customer_name: app.isArabic ? 'نورة العلي' : 'Noura Al-Ali' });
  await app.signIn(api.email);
  await captureScreen('orders-active');
  await context.setOffline(true);
  await captureScreen('orders-offline');
  await app.tapRow('#5');
  await captureScreen('order-offline-not-cached');
});

test('past orders', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.orders.tabs.delivered);
  await captureScreen('orders-delivered');
  await app.tapTab(strings.orders.tabs.cancelled);
  await captureScreen('orders-cancelled');
  await app.tapRow(strings.orders.statuses.expired);
  await captureScreen('order-expired');
  await app.tapButton(strings.common.back);
  await app.tapButton(strings.orders.search);
  await app.fillFields({ [strings.orders.searchPlaceholder]: 'احمد' });
  await captureScreen('orders-search');
  await app.fillFields({ [strings.orders.searchPlaceholder]: 'Zaid' });
  await captureScreen('orders-search-no-results');
});

test('loading and failure', async ({ api, app, page, strings, captureScreen }) => {
  await api.createReadyBusiness('5');
  await api.createOrder();
  await page.route('**/orders?tab=active*', () => {});
  await page.route('**/orders?tab=delivered*', (route) => route.fulfill({ status: 502 }));
  await app.signIn(api.email);
  await app.getText(strings.wallet.lowBalance).waitFor();
  await captureScreen('orders-loading-low-balance', { isLoading: true });
  await app.tapTab(strings.orders.tabs.delivered);
  await captureScreen('orders-error');
});

test('an order for a saved customer @main', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapButton(strings.newOrder.title);
  await captureScreen('new-order-recent');
  await app.fillFields({ [strings.customers.search]: '0142' });
  await captureScreen('new-order-search');
  await app.tapRow('Noura Al-Ali');
  await app.selectOption(strings.orders.sizes.medium);
  await app.selectOption(strings.orders.vehicles.car);
  await app.fillFields({ [strings.newOrder.cod]: '12.500' });
  await captureScreen('new-order-ready');
  await app.selectOption(strings.orders.sizes.large);
  await app.selectOption(strings.orders.vehicles.bike);
  await captureScreen('new-order-large-on-bike');
});

test('an order for a new customer @main', async ({ api, app, strings, captureScreen }) => {
  await api.createReadyBusiness('5');
  await Promise.all([api.createOrder(), api.createOrder()]);
  await app.signIn(api.email);
  await app.tapButton(strings.newOrder.title);
  await app.tapButton(strings.newOrder.send);
  await captureScreen('new-order-errors');
  await app.selectOption(strings.orders.sizes.large);
  await app.fillRecipient();
  await captureScreen('new-order-insufficient-balance');
});

test('each status of an order', async ({ api, app, strings, openOrder, captureScreen }) => {
  await captureScreen('order-broadcast');
  await api.advanceOrder(openOrder, 'accepted', {});
  await captureScreen('order-accepted-no-driver');
  for (const status of ['picked_up', 'in_transit', 'delivered']) {
    await api.advanceOrder(openOrder, status);
    await captureScreen(`order-${status}`);
  }
  await app.getText(strings.orderDetail.createdBy.app).scrollIntoViewIfNeeded();
  await captureScreen('order-facts');
  await app.tapButton(strings.common.back);
  await captureScreen('orders-none-active');
});

test('cancelling an order', async ({ app, strings, openOrder, captureScreen }) => {
  await app.tapButton(strings.orderDetail.cancel);
  await captureScreen(`order-cancel-${openOrder.status}`);
  await app.tapButton(strings.orderDetail.confirmCancel);
  await app.getText(strings.orderDetail.headlines.cancelled).scrollIntoViewIfNeeded();
  await captureScreen('order-cancelled');
});
