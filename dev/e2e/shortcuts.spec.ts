import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { CHAT_MESSAGE, CUSTOMER_FILE, FILE_WITHOUT_PHONES } from './support/sampleInputs';

test.describe('a pasted message', () => {
  test.beforeEach(async ({ api, app }) => {
    await api.createReadyBusiness();
    await app.signIn(api.email);
    await app.tapButton('Create your first order');
  });

  test('becomes an order in three taps', async ({ api, app }) => {
    await app.pasteMessage(CHAT_MESSAGE);
    await app.tapButton('Send order');

    await expect(app.getByRole('heading', 'Order #1')).toBeVisible();
    const [{ id }] = await api.listOrders();
    expect(await api.sendRequest('GET', `/orders/${id}`)).toMatchObject({
      area: 'salwa',
      block: '4',
      street: '2',
      avenue: '3',
      building: '15',
      customer_name: 'نورة',
      customer_phone: '+96555550142',
      cod_kwd: '12.500',
    });
  });

  test('marks a missing field until it is filled', async ({ app }) => {
    await app.pasteMessage('Name: Dana, 66550123, Mishref block 5');
    await expect(app.getText('Required')).toHaveCount(1);

    await app.fillFields({ Street: '2' });

    await expect(app.getText('Required')).toHaveCount(0);
  });
});

test('a delivered order can be sent again', async ({ api, app, openOrder }) => {
  await api.advanceOrder(openOrder, 'delivered');

  await app.tapButton('Send again');
  await app.tapButton('Send order');

  await expect(app.getByRole('heading', 'Order #2')).toBeVisible();
  expect((await api.listOrders())[0]).toMatchObject({
    area: 'salmiya',
    vehicle: 'car',
    fee_kwd: '1.750',
  });
});

test('the shared tracking page updates by itself', async ({
  api,
  app,
  context,
  page,
  openOrder,
}) => {
  await app.tapButton('Share tracking link');
  const message = await page.evaluate(() => navigator.clipboard.readText());
  const trackingPage = await context.newPage();
  await trackingPage.goto(message.split('\n').at(-1));
  await expect(trackingPage.getByRole('heading')).toHaveText('We’re finding a driver');

  await api.advanceOrder(openOrder, 'in_transit');

  await expect(trackingPage.getByRole('heading')).toHaveText('Your order is on its way');
});

test.describe('an import', () => {
  test.beforeEach(async ({ api, app }) => {
    await api.createBusiness();
    await app.signIn(api.email);
    await app.tapTab('Customers');
    await app.tapButton('Import');
  });

  test('previews its bad rows and adds the good ones', async ({ app }) => {
    await app.chooseFile('Choose a file', CUSTOMER_FILE);
    await expect(app.getText('Row 4 · Fahad Salem')).toBeVisible();
    await expect(app.getText('Phone: Enter 8 digits starting with 5, 6 or 9')).toBeVisible();
    await app.tapButton('Import 2 customers');

    await expect(app.getButton(/حصة العجمي 5555\s0155 · Qurain/)).toBeVisible();
  });

  test('replaces the preview with the cause when the next file is refused', async ({ app }) => {
    await app.chooseFile('Choose a file', CUSTOMER_FILE);

    await app.chooseFile('Choose another file', FILE_WITHOUT_PHONES);

    await expect(app.getByRole('alert')).toHaveText(/newsletter\.csv.*needs a header row/);
    await expect(app.getButton('Import 2 customers')).toBeHidden();
  });

  test('refuses a file over 10 MB without an upload', async ({ app, page }) => {
    await page.route('**/customers/import/preview', (route) => route.abort());

    await app.chooseFile('Choose a file', { ...CUSTOMER_FILE, buffer: Buffer.alloc(10_000_001) });

    await expect(app.getByRole('alert')).toContainText('10 MB');
  });
});

test.describe('with a delivered cash order', () => {
  test.beforeEach(async ({ api, app }) => {
    await api.createReadyBusiness();
    await api.advanceOrder(
      await api.createOrder({ customer_name: 'نورة', cod_kwd: '12.5' }),
      'delivered',
    );
    await app.signIn(api.email);
    await app.tapTab('Wallet');
  });

  test('the cash report names who collected it', async ({ app }) => {
    await app.tapButton('Cash report');

    await expect(app.getFigure('Cash collected from customers')).toContainText('12.500');
    await expect(app.getText('Falcon Express')).toBeVisible();
  });

  for (const [name, expectedValue] of [
    ['Orders', 'نورة'],
    ['Wallet statement', '-1.750'],
  ]) {
    test(`the ${name} export is UTF-8 with a byte order mark`, async ({ app, page }) => {
      const download = page.waitForEvent('download');

      await app.tapButton('Export');
      await app.tapButton(name);

      const content = readFileSync(await (await download).path(), 'utf8');
      expect(content).toMatch(/^\ufeff\w/);
      expect(content).toContain(expectedValue);
    });
  }
});
