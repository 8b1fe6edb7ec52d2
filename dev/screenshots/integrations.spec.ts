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

test('webhook failures', async ({ api, app, page, strings, receiverUrl, captureScreen }) => {
  const { integrations } = strings;
  const failures = Object.keys(integrations.results).filter((result) => result !== 'received');
  await api.createReadyBusiness();
  const webhook = await api.sendRequest('POST', '/webhooks', {
    url: `${receiverUrl}/500`,
    events: ['order.delivered'],
  });
  await api.sendRequest('POST', `/webhooks/${webhook.id}/test`);
  const log = await api.sendRequest('GET', `/webhooks/${webhook.id}/deliveries`);
  const items = failures.map((failure) => ({ ...log.items[0], id: failure, failure }));
  await page.route('**/deliveries*', (route) => route.fulfill({ json: { ...log, items } }));
  await app.signIn(api.email);
  await app.openMenuRow(integrations.title);
  await app.tapRow(receiverUrl);
  await app.getText(new RegExp(integrations.results.secret_unreadable)).scrollIntoViewIfNeeded();
  await captureScreen('webhook-failures');
});
