import { test as baseTest } from '@playwright/test';
import { ApiDriver } from './ApiDriver';
import { AppDriver } from './AppDriver';

export const { expect } = baseTest;

export const test = baseTest.extend({
  api: ({ request }, provide) => provide(new ApiDriver(request)),

  app: async ({ page, locale }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await provide(new AppDriver(page, locale));
    expect(uncaughtErrors).toEqual([]);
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
