import { CUSTOMER_FILE, FILE_WITHOUT_PHONES } from '../e2e/support/sampleInputs';
import { SEEDED_OWNER_EMAIL, test } from './fixtures';

test('a pasted message @main', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapButton(strings.newOrder.title);
  await app.pasteMessage('سلوى ق٤ ج٣ م١٥ منيرة ٥٥٥٥٠١٩٩ كاش ١٢٫٥');
  await captureScreen('new-order-pasted');
});

test('an import @main', async ({ api, app, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.tapTab(strings.customers.title);
  await app.tapButton(strings.customerImport.action);
  await captureScreen('import-intro');
  await app.chooseFile(strings.customerImport.choose, FILE_WITHOUT_PHONES);
  await app.getByRole('alert').waitFor();
  await captureScreen('import-refused');
  await app.chooseFile(strings.customerImport.choose, CUSTOMER_FILE);
  await app.getButton(strings.customerImport.chooseAnother).waitFor();
  await captureScreen('import-preview');
});

test('reports', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.wallet.title);
  await app.tapButton(strings.reports.cash);
  await app.selectOption(strings.reports.units.month);
  await app.tapButton(strings.time.earlier);
  await captureScreen('reports-cash');
  await app.getButton(strings.time.earlier).click({ clickCount: 3 });
  await captureScreen('reports-cash-empty');
  await app.tapButton(strings.common.back);
  await app.tapButton(strings.reports.export);
  await captureScreen('reports-export');
});

test('the tracking page @main', async ({ api, page, captureScreen }) => {
  await api.createReadyBusiness();
  const order = await api.createOrder({ cod_kwd: '12.5' });
  await api.advanceOrder(order, 'in_transit');
  await page.goto(order.tracking_url);
  await captureScreen('tracking');
  await page.goto(`${order.tracking_url}0`);
  await captureScreen('tracking-ended');
});

test('activity', async ({ api, app, strings, captureScreen }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.tapButton(strings.alerts.activity);
  await captureScreen('activity-empty');
  await api.advanceOrder(await api.createOrder(), 'delivered');
  await app.getByRole('button', /#1/).nth(4).waitFor();
  await app.tapButton(strings.common.back);
  await api.advanceOrder(await api.createOrder({ customer_name: 'فهد سالم' }), 'picked_up');
  await app.tapButton(strings.alerts.unreadActivity);
  await captureScreen('activity');
});
