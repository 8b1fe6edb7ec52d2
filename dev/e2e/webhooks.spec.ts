import { expect, test } from './support/fixtures';

test('a new webhook gets a test and an order, and logs both', async ({ api, app, receiverUrl }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Integrations');

  await app.tapRow('New webhook');
  await app.fillFields({ URL: `${receiverUrl}/200` });
  await app.tapButton('Save');
  await expect(app.getText(/^whsec_/)).toBeVisible();
  await app.tapButton('Done');
  await app.tapRow(receiverUrl);
  await app.tapButton('Send test');
  await api.createOrder();

  await expect(app.getByRole('alert')).toContainText('Test · Received, status 200');
  await expect(app.getButton(/Broadcast · Order #1 .* Received, status 200/)).toBeVisible();
});
