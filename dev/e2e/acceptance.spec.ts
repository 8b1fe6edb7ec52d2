import { ORDER } from './support/ApiDriver';
import { expect, test } from './support/fixtures';

test('1. a new account sees the empty state', async ({ api, app }) => {
  await api.createBusiness();

  await app.signIn(api.email);

  await expect(app.getText('No orders yet')).toBeVisible();
  await expect(app.getButton('Create your first order')).toBeEnabled();
});

test('2. the first pickup location is the default', async ({ api, app }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Pickup locations');

  await app.tapButton('Add location');
  await app.fillFields({ Label: 'Main kitchen' });
  await app.fillAddress();
  await app.tapButton('Save');

  await expect(
    app.getButton(/Main kitchen Jabriya, Block\s4, Street\s104.* Default/),
  ).toBeVisible();
});

test('3. a balance of 0.500 blocks a car order', async ({ api, app }) => {
  await api.createReadyBusiness('5');
  await Promise.all([1, 2, 3].map(() => api.createOrder({ size: 'small' })));
  await app.signIn(api.email);

  await app.tapButton('New order');
  await app.fillRecipient();
  await app.selectOption('Car');

  await expect(app.getFigure('Available in wallet')).toContainText('0.500');
  await expect(app.getButton('Send order')).toBeDisabled();
  await expect(app.getByRole('link', 'Top up')).toBeVisible();
});

test('4. a successful top-up raises the balance', async ({ api, app }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.tapTab('Wallet');

  await app.tapButton('Top up');
  await app.fillFields({ Amount: '10' });
  await app.payWithCard();

  await expect(app.getFigure('Balance')).toContainText('10.000');
  await expect(app.getText('+10.000')).toBeVisible();
  expect((await api.sendRequest('GET', '/wallet/transactions')).items).toMatchObject([
    { type: 'topup', state: 'done' },
  ]);
});

test('5. a medium car order holds 1.750', async ({ api, app }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);

  await app.tapButton('Create your first order');
  await app.fillRecipient();
  await app.selectOption('Medium');
  await app.selectOption('Car');
  await app.tapButton('Send order');
  await app.tapButton('Back');

  await expect(app.getButton(/Fahad Salem Broadcast .* 1\.750 KWD/)).toBeVisible();
  await app.tapTab('Wallet');
  await expect(app.getFigure('Held')).toContainText('1.750');
  await expect(app.getFigure('Available')).toContainText('8.250');
});

test('6. a large package on a bike cannot be sent', async ({ api, app }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.tapButton('Create your first order');

  await app.selectOption('Large');
  await app.selectOption('Bike');

  await expect(app.getText('Large packages need Car or Any')).toBeVisible();
  await expect(app.getButton('Send order')).toBeDisabled();
});

test('7. an accepted event updates, notifies and sounds within 5 seconds', async ({
  api,
  app,
  standIns,
  openOrder,
}) => {
  const playedSound = standIns.waitForSound();

  await api.advanceOrder(openOrder, 'accepted');

  await expect(app.getByRole('listitem').nth(1)).toHaveText(/Accepted\d+:\d\d/, { timeout: 5_000 });
  expect(await standIns.listNotifications()).toMatchObject([
    { title: 'Order #1 was accepted', orderId: openOrder.id },
  ]);
  expect(await playedSound).toContain('order_alert');
});

test('8. delivery turns the hold into a charge', async ({ api, app, openOrder }) => {
  await api.advanceOrder(openOrder, 'in_transit');
  await app.tapButton('Back');
  await app.tapTab('Wallet');
  await expect(app.getText('Hold · Order #1')).toBeVisible();

  await api.advanceOrder(openOrder, 'delivered');

  await expect(app.getText('Charge · Order #1')).toBeVisible();
  await expect(app.getText('Hold · Order #1')).toBeHidden();
  await expect(app.getFigure('Spent on 1 delivery')).toContainText('1.750');
});

test('9. an accepted order can be cancelled, and a picked-up one cannot', async ({
  api,
  app,
  openOrder,
}) => {
  await api.advanceOrder(openOrder, 'accepted');

  await app.tapButton('Cancel order');
  await app.tapButton('Yes, cancel it');

  await expect(app.getText('Order cancelled')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getFigure('Available')).toContainText('10.000');

  await api.advanceOrder(await api.createOrder({ customer_name: 'Dana Yousef' }), 'picked_up');
  await app.tapRow('Dana Yousef');

  await expect(app.getText('The driver has it')).toBeVisible();
  await expect(app.getButton('Cancel order')).toBeHidden();
});

test('10. a token sends orders until it is revoked', async ({ api, app, request }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Integrations');
  await app.tapRow('New API token');
  await app.fillFields({ 'Token name': 'Web shop' });
  await app.tapButton('Create token');
  const headers = {
    Authorization: `Bearer ${await app.getText(/^tarish_sk_.{43}$/).textContent()}`,
  };
  const postOrder = () => request.post('/api/v1/orders', { headers, data: ORDER });
  await app.tapButton('Done');
  expect((await postOrder()).status()).toBe(201);

  await app.tapButton('Revoke');
  await app.tapButton('Revoke token');

  await expect(app.getText('Revoked')).toBeVisible();
  expect((await postOrder()).status()).toBe(401);
});

test('11. Arabic mirrors the layout and translates every label', async ({ api, app, page }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Settings');

  await app.selectOption('العربية');
  await app.tapButton('Reload now');

  await expect(app.getText('جهّز حسابك')).toBeVisible();
  const firstTab = await app.getByRole('tab', 'الطلبات').boundingBox();
  const lastTab = await app.getByRole('tab', 'المزيد').boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
  expect(await page.locator('body').innerText()).not.toMatch(/[a-z]/i);
});

test('12. a printer that is off is not reachable, with Retry', async ({ api, app, standIns }) => {
  await api.createReadyBusiness();
  await api.createOrder();
  await app.signIn(api.email);
  await app.pairPrinter('58 mm');
  await standIns.setState('printer', { fault: 'unreachable' });

  await app.tapRow('Noura Al-Ali');
  await app.tapButton('Print label');

  await expect(app.getText('Printer not reachable')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
});
