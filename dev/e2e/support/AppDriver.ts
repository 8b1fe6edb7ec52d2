import { expect } from '@playwright/test';
import { ar } from '../../../mobile/src/i18n/ar';
import { en } from '../../../mobile/src/i18n/en';
import { PASSWORD } from './ApiDriver';
import { PHOTO_PATH } from './sampleInputs';

/** Uses the app as a person with a screen reader does: by role and label. */
export class AppDriver {
  constructor(
    readonly page,
    locale,
  ) {
    this.isArabic = locale === 'ar';
    this.strings = this.isArabic ? ar : en;
  }

  getByRole(role, name = undefined) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    // A sheet's buttons come after those of the screen behind it.
    return this.getByRole('button', name).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** A figure together with its label, such as "Held 1.750". */
  getFigure(label) {
    return this.page.getByRole('group').filter({ has: this.getText(label) });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Taps a row or card by a part of its text. */
  tapRow(text) {
    return this.page.getByRole('button', { name: text }).first().click();
  }

  tapTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name }).first().click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async submitSignIn(email, password = PASSWORD) {
    const { auth } = this.strings;
    await this.fillFields({ [auth.email]: email, [auth.password]: password });
    await this.tapButton(auth.signIn);
  }

  async signIn(email) {
    await this.page.goto('/');
    await this.submitSignIn(email);
    await expect(this.getByRole('heading', this.strings.orders.title)).toBeVisible();
  }

  async openMenuRow(title) {
    await this.tapTab(this.strings.settings.more);
    await this.tapRow(title);
  }

  async fillAddress() {
    const { addresses } = this.strings;
    await this.tapButton(addresses.area);
    await this.fillFields({ [addresses.searchAreas]: 'jabri' });
    await this.tapButton(this.isArabic ? 'الجابرية' : 'Jabriya');
    await expect(this.getField(addresses.searchAreas)).toBeHidden();
    await this.fillFields({
      [addresses.block]: '4',
      [addresses.street]: '104',
      [addresses.building]: '21',
    });
  }

  async fillRecipient() {
    const { customers } = this.strings;
    await this.fillFields({
      [customers.name]: this.isArabic ? 'فهد سالم' : 'Fahad Salem',
      [customers.mobile]: '55550177',
    });
    await this.fillAddress();
  }

  async pasteMessage(text) {
    await this.page.evaluate((message) => navigator.clipboard.writeText(message), text);
    await this.tapButton(this.strings.newOrder.paste);
    await expect(this.getText(this.strings.newOrder.pasted)).toBeVisible();
  }

  async chooseFile(buttonName, file) {
    const chooserEvent = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await chooserEvent).setFiles(file);
  }

  async attachPhoto() {
    const { photos } = this.strings;
    await this.tapButton(photos.add);
    await this.chooseFile(photos.choose, PHOTO_PATH);
    await expect(this.getButton(photos.change)).toBeVisible();
  }

  /** Starts and ends on the Orders tab. */
  async pairPrinter(paperWidth, { isAutomatic = false } = {}) {
    const { common, orders, printing } = this.strings;
    await this.openMenuRow(printing.title);
    await this.tapButton(printing.scan);
    await this.tapRow('MTP-2');
    await this.selectOption(paperWidth);
    await this.getByRole('switch', printing.autoPrint).setChecked(isAutomatic);
    await this.tapButton(common.back);
    await this.tapTab(orders.title);
  }

  async waitForToastToHide() {
    await this.getByRole('status').waitFor();
    await this.getByRole('status').waitFor({ state: 'hidden' });
  }

  /** Continues from the open Top up sheet. */
  async openPaymentPage() {
    const popupEvent = this.page.waitForEvent('popup');
    await this.tapButton(this.strings.wallet.continue);
    return popupEvent;
  }

  async payWithCard(cardPrefix = '4242') {
    const paymentPage = await this.openPaymentPage();
    await paymentPage.getByRole('radio', { name: cardPrefix }).check();
    await paymentPage.getByRole('button').click();
    await expect(paymentPage.getByRole('link')).toBeVisible();
    await paymentPage.close();
  }
}
