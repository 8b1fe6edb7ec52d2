import { expect, test } from './support/fixtures';

test('a pin starts at the center of its area and follows the map', async ({ api, app, page }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.tapRow('Add a pickup location');
  await app.fillFields({ Label: 'Main kitchen' });
  await app.fillAddress();

  await app.tapRow('Map pin');
  await expect(app.getButton('Use this spot')).toBeEnabled();
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 400);
  await page.mouse.up();
  await app.tapButton('Use this spot');
  await app.tapButton('Save');

  await expect(app.getText('Location saved')).toBeVisible();
  const { areas } = await api.sendRequest('GET', '/areas');
  const center = areas.find((area) => area.id === 'jabriya');
  const { items } = await api.sendRequest('GET', '/pickup-locations');
  expect(items).toMatchObject([{ lat: expect.closeTo(center.lat + 0.002, 5), lng: center.lng }]);
});

test('without tiles, the live position appears as text', async ({
  api,
  app,
  standIns,
  openOrder,
}) => {
  await standIns.setState('map', { canLoadTiles: false });
  await api.advanceOrder(openOrder, 'in_transit', { lat: 29.35, lng: 47.95 });

  await api.sendCompanyRequest('PUT', openOrder, '/position', { lat: 29.3339, lng: 48.0761 });

  await expect(app.getText('29.33390, 48.07610')).toBeVisible();
});

test('a photo that fails to upload keeps its order and can be retried', async ({
  api,
  app,
  page,
}) => {
  await api.createReadyBusiness();
  await api.createCustomer();
  await app.signIn(api.email);
  await app.tapButton('Create your first order');
  await app.tapRow('Noura Al-Ali');
  await app.attachPhoto();
  await page.route('**/attachments/*', (route) => route.abort(), { times: 1 });

  await app.tapButton('Send order');
  await app.tapButton('Retry');
  await app.tapButton('Package photo');

  await expect(page.getByRole('dialog').getByRole('img', { name: 'Package photo' })).toBeVisible();
});
