import { SEEDED_OWNER_EMAIL, SEEDED_STAFF_EMAIL, test } from './fixtures';

test('the wallet @main', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.wallet.title);
  await captureScreen('wallet');
  await app.tapButton(strings.wallet.topUp);
  await captureScreen('wallet-top-up');
});

test('an earlier month', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.tapTab(strings.wallet.title);
  await app.tapButton(strings.time.earlier);
  await captureScreen('wallet-earlier-month');
});

test('the outcomes of a top-up', async ({ api, app, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.tapTab(strings.wallet.title);
  await app.tapButton(strings.wallet.topUp);
  const paymentPage = await app.openPaymentPage();
  await captureScreen('wallet-payment-page', { page: paymentPage });
  await paymentPage.close();
  await app.getText(strings.wallet.paymentPending).waitFor();
  await captureScreen('wallet-top-up-pending');
  await app.selectOption('50');
  await app.payWithCard('4000');
  await app.getText(strings.wallet.paymentFailed).waitFor();
  await captureScreen('wallet-top-up-failed');
  await app.payWithCard();
  await captureScreen('wallet-top-up-succeeded');
});

test('the wallet for staff', async ({ app, strings, captureScreen }) => {
  await app.signIn(SEEDED_STAFF_EMAIL);
  await app.tapTab(strings.wallet.title);
  await captureScreen('wallet-staff');
});
