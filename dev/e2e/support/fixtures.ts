import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest } from '@playwright/test';
import { ApiDriver } from './ApiDriver';
import { AppDriver } from './AppDriver';
import { StandInDriver } from './StandInDriver';

export const { expect } = baseTest;

export const test = baseTest.extend({
  api: ({ request }, provide) => provide(new ApiDriver(request)),

  app: async ({ page, locale }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(new AppDriver(page, locale));
    expect(uncaughtErrors).toEqual([]);
  },

  standIns: ({ page }, provide) => provide(new StandInDriver(page)),

  /** A webhook receiver on loopback. It answers a request for /500 with status 500. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  receiverUrl: async ({}, provide) => {
    const server = createServer((request, response) =>
      response.writeHead(Number(request.url.slice(1))).end(),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${server.address().port}`);
    server.close();
  },

  /** A broadcast order of a business with 10.000 KWD, open on the signed-in owner's screen. */
  openOrder: async ({ api, app }, provide) => {
    await api.createReadyBusiness();
    const order = await api.createOrder();
    await app.signIn(api.email);
    await app.tapRow('Noura Al-Ali');
    await expect(app.getByRole('list', app.strings.orderDetail.timeline)).toBeVisible();
    await provide(order);
  },
});
