import { SEEDED_OWNER_EMAIL, SEEDED_STAFF_EMAIL, test } from './fixtures';

test('customers @main', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.customers.title);
  await captureScreen('customers');
  await app.fillFields({ [strings.customers.search]: 'نوره' });
  await captureScreen('customers-no-results');
  await app.fillFields({ [strings.customers.search]: 'Noura' });
  await app.tapRow('Noura Al-Ali');
  await captureScreen('customers-actions');
  await app.tapButton(strings.common.edit);
  await captureScreen('customers-form');
});

test('customers for staff', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_STAFF_EMAIL);
  await app.tapTab(strings.customers.title);
  await app.tapRow('Noura Al-Ali');
  await captureScreen('customers-staff');
});

test('pickup locations', async ({ api, app, strings, captureScreen }) => {
  await api.createReadyBusiness();
  await api.createPickup({ label: 'فرع السالمية', area: 'salmiya', street: 'شارع سالم المبارك' });
  await api.createOrder();
  await app.signIn(api.email);
  await app.openMenuRow(strings.pickups.title);
  await captureScreen('pickups');
  await app.tapButton(strings.pickups.add);
  await app.tapButton(strings.addresses.area);
  await app.fillFields({ [strings.addresses.searchAreas]: 'sal' });
  await captureScreen('pickups-area-picker');
  await app.tapButton(app.isArabic ? 'السالمية' : 'Salmiya');
  await app.getField(strings.addresses.block).click();
  await captureScreen('pickups-form');
  await app.tapButton(strings.common.back);
  await captureScreen('pickups-discard');
  await app.tapButton(strings.common.discard);
  await app.tapRow('Main kitchen');
  await captureScreen('pickups-actions');
  await app.tapButton(strings.common.delete);
  await app.tapButton(strings.pickups.delete);
  await captureScreen('pickups-delete-refused');
});
