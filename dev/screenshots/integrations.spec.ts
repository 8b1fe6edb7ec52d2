import { test } from './fixtures';

test('API tokens', async ({ api, app, strings, captureScreen }) => {
  const { integrations } = strings;
  await api.createBusiness();
  await app.signIn(api.email);
  await app.openMenuRow(integrations.title);
  await captureScreen('integrations-empty');
  await api.sendRequest('POST', '/api-tokens', { name: 'Point of sale' });
  await app.tapRow(integrations.newToken);
  await app.fillFields({ [integrations.tokenName]: 'Web shop' });
  await captureScreen('integrations-new-token');
  await app.tapButton(integrations.createToken);
  await captureScreen('integrations-secret');
  await app.tapButton(strings.common.done);
  await app.tapButton(integrations.revoke);
  await app.tapButton(integrations.revokeToken);
  await app.waitForToastToHide();
  await captureScreen('integrations-revoked');
});

test('webhooks', async ({ api, app, strings, receiverUrl, captureScreen }) => {
  const { integrations } = strings;
  await api.createReadyBusiness();
  await api.sendRequest('POST', '/webhooks', {
    url: `${receiverUrl}/200`,
    events: ['order.broadcast', 'order.delivered'],
  });
  await app.signIn(api.email);
  await app.openMenuRow(integrations.title);
  await app.tapRow(receiverUrl);
  await captureScreen('webhook-empty-log');
  await app.tapButton(integrations.sendTest);
  await app.tapButton(integrations.manage);
  await captureScreen('webhook-menu');
  await app.tapButton(strings.common.edit);
  await app.fillFields({ [integrations.url]: `${receiverUrl}/500` });
  await captureScreen('webhook-form');
  await app.tapButton(strings.common.save);
  await app.tapButton(integrations.sendTest);
  await api.createOrder();
  await app.getButton(/#1/).waitFor();
  await captureScreen('webhook-log');
});
