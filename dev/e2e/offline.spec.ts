import { expect, test } from './support/fixtures';

test('a cold start with no network shows cached orders and their details', async ({
  app,
  page,
  openOrder,
}) => {
  await page.waitForFunction(
    (url) => localStorage.getItem('query-cache')?.includes(url),
    openOrder.tracking_url,
  );
  await page.route(/\/(api|health)/, (route) => route.abort());
  await page.routeWebSocket('**/events/stream', (socket) => socket.close());

  await page.reload();

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getButton('New order')).toBeDisabled();
  await app.tapRow('Noura Al-Ali');
  await expect(app.getText('Main kitchen')).toBeVisible();
});

test('an offline write is blocked, not sent on reconnecting', async ({
  api,
  app,
  context,
  openOrder,
}) => {
  await context.setOffline(true);
  await app.tapButton('Cancel order');
  await app.tapButton('Yes, cancel it');
  await expect(app.getText(/offline, so nothing was sent/)).toBeVisible();
  await api.advanceOrder(openOrder, 'accepted');

  await context.setOffline(false);

  await expect(app.getText('Yousef Hassan')).toBeVisible();
  expect(await api.listOrders()).toMatchObject([{ status: 'accepted' }]);
});
