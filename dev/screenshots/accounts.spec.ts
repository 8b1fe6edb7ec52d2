import { PASSWORD } from '../e2e/support/ApiDriver';
import { test } from './fixtures';

test('the team', async ({ api, app, context, page, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.openMenuRow(strings.team.title);
  await captureScreen('team-empty');
  const staffEmail = await api.addStaff();
  await api.sendRequest('POST', '/members', { email: 'sara@example.com' });
  await app.tapButton(strings.team.invite);
  await app.fillFields({ [strings.auth.email]: 'refused@example.com' });
  await app.tapButton(strings.team.send);
  await captureScreen('team-invite-failed');
  await page.reload();
  await app.openMenuRow(strings.team.title);
  await captureScreen('team');

  const emailPage = await context.newPage();
  await emailPage.setContent((await api.waitForEmail(staffEmail)).html);
  await captureScreen('email-invite', { page: emailPage });
});

test('an empty wallet for staff', async ({ api, app, strings, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(await api.addStaff());
  await app.tapButton(strings.orders.createFirst);
  await captureScreen('new-order-staff-blocked');
});

test('emailed codes', async ({ api, app, page, strings, captureScreen }) => {
  await page.goto('/');
  await app.tapButton(strings.auth.haveInvite);
  await app.fillFields({
    [strings.auth.email]: api.email,
    [strings.auth.code]: '12345678',
    [strings.auth.newPassword]: PASSWORD,
  });
  await app.tapButton(strings.auth.joinTeam);
  await app.getText(strings.fieldErrors.wrong_code).waitFor();
  await captureScreen('auth-invite-refused');
  await app.tapButton(strings.common.back);
  await app.tapButton(strings.auth.forgotPassword);
  await app.fillFields({ [strings.auth.email]: api.email });
  await captureScreen('auth-reset-request');
  await app.tapButton(strings.auth.sendCode);
  await captureScreen('auth-reset-code');
});

test('the account', async ({ api, app, strings, captureScreen }) => {
  await api.createReadyBusiness();
  await app.signIn(api.email);
  await app.openMenuRow('Saffron Bakery');
  await captureScreen('account');
  await app.tapRow(strings.business.edit);
  await captureScreen('account-business');
  await app.tapButton(strings.common.back);
  await app.tapRow(strings.account.changePassword);
  await captureScreen('account-password');
  await app.tapButton(strings.common.back);
  await app.tapRow(strings.account.delete);
  await app.fillFields({ [strings.account.currentPassword]: PASSWORD });
  await captureScreen('account-delete');
  await app.tapButton(strings.account.deleteForever);
  await app.getButton(strings.account.forfeit).waitFor();
  await captureScreen('account-delete-balance');
});
