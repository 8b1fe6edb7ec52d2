import { PASSWORD } from '../e2e/support/ApiDriver';
import { test } from './fixtures';

test('signing up @main', async ({ api, app, page, strings, captureScreen }) => {
  await page.goto('/');
  await app.getButton(strings.auth.signIn).waitFor();
  await captureScreen('auth-sign-in');
  await app.tapButton(strings.auth.createAnAccount);
  await app.fillFields({ [strings.auth.email]: api.email, [strings.auth.password]: PASSWORD });
  await captureScreen('auth-sign-up');
  await app.tapButton(strings.auth.signUp);
  await app.tapButton(strings.business.finishSetup);
  await captureScreen('auth-business-setup-errors');
});

test('sign-in failures', async ({ api, app, page, strings, captureScreen }) => {
  await page.goto('/');
  await app.submitSignIn(api.email);
  await app.getText(strings.fieldErrors.wrong_email_or_password).waitFor();
  await captureScreen('auth-refused');
  await page.route('**/auth/sign-in', (route) => route.abort());
  await app.submitSignIn(api.email);
  await captureScreen('auth-unreachable');
  await page.reload();
  await app.tapButton(app.isArabic ? 'English' : 'العربية');
  await captureScreen('auth-reload-prompt');
});

test('an expired sign-in', async ({ api, app, page, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await page.evaluate(() => localStorage.setItem('fake-keychain', 'expired'));
  await page.reload();
  await app.getText(strings.auth.expired).waitFor();
  await captureScreen('auth-expired');
});

test('a new business', async ({ api, app, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await captureScreen('orders-first-use');
  await app.tapButton(strings.orders.createFirst);
  await captureScreen('new-order-no-pickup');
  await app.tapButton(strings.common.close);
  await app.tapTab(strings.customers.title);
  await captureScreen('customers-empty');
  await app.tapTab(strings.wallet.title);
  await captureScreen('wallet-empty');
  await app.openMenuRow(strings.pickups.title);
  await captureScreen('pickups-empty');
});
