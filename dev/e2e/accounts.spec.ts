import { PASSWORD } from './support/ApiDriver';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('an invited member joins, and loses access on removal', async ({
  api,
  app,
  browser,
  baseURL,
}) => {
  const staffEmail = api.email.replace('owner', 'staff');
  const staffApp = new AppDriver(await browser.newPage({ baseURL }));
  await api.createBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Team');

  await app.tapButton('Invite staff');
  await app.fillFields({ Email: staffEmail });
  await app.tapButton('Send invitation');
  await staffApp.page.goto('/');
  await staffApp.tapButton('I have an invite code');
  await staffApp.fillFields({
    Email: staffEmail,
    'Code from the email': await api.waitForCode(staffEmail),
    'New password': PASSWORD,
  });
  await staffApp.tapButton('Join the team');
  await expect(staffApp.getText('No orders yet')).toBeVisible();

  await app.tapRow(staffEmail);
  await app.tapButton('Remove from team');
  await app.tapButton('Remove');

  await expect(staffApp.getText(/You were signed out/)).toBeVisible();
});

test('an emailed code resets a forgotten password', async ({ api, app, page }) => {
  await api.createBusiness();
  await page.goto('/');

  await app.fillFields({ Email: api.email });
  await app.tapButton('Forgot password?');
  await app.tapButton('Send code');
  await app.fillFields({
    'Code from the email': await api.waitForCode(api.email),
    'New password': 'a new password',
  });
  await app.tapButton('Set password');

  await expect(app.getText('No orders yet')).toBeVisible();
});

test('an owner confirms the balance before deleting the account', async ({ api, app }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Saffron Bakery');

  await app.tapRow('Delete account');
  await app.fillFields({ 'Current password': PASSWORD });
  await app.tapButton('Delete permanently');
  await expect(app.getText('Give up 10.000 KWD?')).toBeVisible();
  await app.tapButton('Give it up and delete');

  await app.submitSignIn(api.email);
  await expect(app.getText('Wrong email or password')).toBeVisible();
});
