import { PASSWORD } from './support/ApiDriver';
import { expect, test } from './support/fixtures';

test('a new account goes from sign-up to a delivered order and its charge', async ({
  api,
  app,
  page,
}) => {
  await page.goto('/');
  await app.tapButton('Create an account');
  await app.fillFields({ Email: api.email, Password: PASSWORD });
  await app.tapButton('Create account');
  await app.fillFields({ 'Business name': 'Saffron Bakery', 'Business phone': '٥٥٥٥٠١٠٠' });
  await app.tapButton('Continue');

  await app.tapButton('Create your first order');
  await app.tapRow('Add a pickup location');
  await app.fillFields({ Label: 'Main kitchen' });
  await app.fillAddress();
  await app.tapButton('Save');
  await app.fillRecipient();
  await app.getByRole('link', 'Top up').click();
  await app.payWithCard();
  const orderResponse = page.waitForResponse('**/api/v1/orders');
  await app.tapButton('Send order');
  await api.advanceOrder(await (await orderResponse).json(), 'delivered');

  await expect(app.getText('Delivered to Jabriya')).toBeVisible();
  await app.tapButton('Back');
  await app.tapTab('Wallet');
  await expect(app.getFigure('Balance')).toContainText('23.750');
});

test.describe('for a saved customer', () => {
  test.beforeEach(async ({ api, app }) => {
    await api.createReadyBusiness();
    await api.createOrder({ save_customer: true });
    await app.signIn(api.email);
    await app.tapButton('New order');
    await app.tapRow('Noura Al-Ali');
  });

  function dropNextOrderResponse(page) {
    return page.route('**/api/v1/orders', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
  }

  test('the third tap sends the order', async ({ app }) => {
    await app.tapButton('Send order');

    await expect(app.getByRole('heading', 'Order #2')).toBeVisible();
  });

  test('trying again after a lost response makes one order', async ({ api, app, page }) => {
    await dropNextOrderResponse(page);

    await app.tapButton('Send order');
    await app.tapButton('Try again');

    await expect(app.getByRole('heading', 'Order #2')).toBeVisible();
    expect(await api.listOrders()).toHaveLength(2);
  });

  test('editing after a lost response opens the order that was sent', async ({ app, page }) => {
    await dropNextOrderResponse(page);

    await app.tapButton('Send order');
    await app.selectOption('Large');
    await app.tapButton('Try again');

    await expect(app.getByRole('heading', 'Order #2')).toBeVisible();
    await expect(app.getText(/already sent, before your last changes/)).toBeVisible();
  });

  test('closing the edited form asks first', async ({ app }) => {
    await app.tapButton('Close');

    await expect(app.getText('Discard your changes?')).toBeVisible();
  });
});

test.describe('without a socket', () => {
  test.beforeEach(({ page }) =>
    page.routeWebSocket('**/events/stream', (socket) => socket.close()),
  );

  test('polling brings the status change', async ({ api, app, openOrder }) => {
    await api.advanceOrder(openOrder, 'accepted');

    await expect(app.getText('Yousef Hassan')).toBeVisible();
  });

  test('a cancel from an outdated screen is refused and refreshes it', async ({
    api,
    app,
    page,
    openOrder,
  }) => {
    await page.route('**/api/v1/events?*', (route) => route.abort());
    await api.advanceOrder(openOrder, 'picked_up');

    await app.tapButton('Cancel order');
    await app.tapButton('Yes, cancel it');

    await expect(app.getText(/can no longer be cancelled/)).toBeVisible();
    await expect(app.getText('The driver has it')).toBeVisible();
  });
});
