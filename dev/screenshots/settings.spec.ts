import { SEEDED_OWNER_EMAIL, SEEDED_STAFF_EMAIL, test } from './fixtures';

test('settings @main', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.settings.more);
  await captureScreen('settings-more');
  await app.tapRow(strings.settings.title);
  await captureScreen('settings');
  await app.tapRow(strings.settings.about);
  await captureScreen('settings-about');
});

test('the menu for staff', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_STAFF_EMAIL);
  await app.tapTab(strings.settings.more);
  await captureScreen('settings-more-staff');
});

test('denied notifications', async ({ app, strings, standIns, captureScreen }) => {
  await app.signIn(SEEDED_STAFF_EMAIL);
  await standIns.setState('push', { permission: 'denied' });
  await app.openMenuRow(strings.settings.title);
  await captureScreen('settings-notifications-denied');
});
