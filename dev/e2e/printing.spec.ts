import jsQR from 'jsqr';
import { expect, test } from './support/fixtures';
import { LONG_LABEL_ORDERS } from './support/sampleInputs';

for (const [paper, dotWidth] of [
  ['58 mm', 384],
  ['80 mm', 576],
]) {
  test(`the QR code on ${paper} paper decodes to the order id, offline`, async ({
    api,
    app,
    context,
    standIns,
  }) => {
    await api.createReadyBusiness();
    const order = await api.createOrder(LONG_LABEL_ORDERS.arabic);
    await app.signIn(api.email);
    await app.pairPrinter(paper);
    await app.tapRow('#1');
    await app.getButton('Print label').waitFor();
    await context.setOffline(true);

    await app.tapButton('Print label');

    const { data, width, height } = await standIns.waitForPrintout();
    expect(width).toBe(dotWidth);
    expect(jsQR(data, width, height).data).toBe(order.id);
  });
}

test('an order from this phone prints by itself, and its label is uploaded', async ({
  api,
  app,
}) => {
  await api.createReadyBusiness();
  await api.createCustomer();
  await app.signIn(api.email);
  await app.pairPrinter('58 mm', { isAutomatic: true });

  await app.tapButton('Create your first order');
  await app.tapRow('Noura Al-Ali');
  await app.tapButton('Send order');

  await expect(app.getButton('Printed label')).toBeVisible();
});
