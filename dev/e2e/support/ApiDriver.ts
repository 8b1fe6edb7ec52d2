import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { expect } from '@playwright/test';
import { COMPANY_KEY } from '../../playwright.config';
import { PHOTO_PATH } from './sampleInputs';

export const PASSWORD = 'tarish-dev';
const ADDRESS = { area: 'salmiya', block: '10', street: '5', building: '12' };
/** Its fee is 1.750. */
export const ORDER = {
  customer_name: 'Noura Al-Ali',
  customer_phone: '55550142',
  size: 'medium',
  vehicle: 'car',
  ...ADDRESS,
};
export const DRIVER = { driver_name: 'Yousef Hassan', driver_phone: '55550201' };
const COURIER_STATUSES = ['accepted', 'picked_up', 'in_transit', 'delivered'];

/** Arranges a test's starting state through the real API, as one merchant and as the courier. */
export class ApiDriver {
  email = `owner-${randomUUID().slice(0, 6)}@example.com`;

  constructor(private request) {}

  async sendRequest(method, path, data = undefined, token = this.token) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await this.request.fetch(`/api/v1${path}`, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  async createAccount() {
    const credentials = { email: this.email, password: PASSWORD };
    this.token = (await this.sendRequest('POST', '/auth/sign-up', credentials)).access_token;
  }

  async createBusiness() {
    await this.createAccount();
    await this.sendRequest('POST', '/business', {
      name: 'Saffron Bakery',
      phone: '55550100',
      type: 'restaurant',
    });
  }

  /** A business that can send orders: it has a pickup location and `balanceKwd`. */
  async createReadyBusiness(balanceKwd = '10') {
    await this.createBusiness();
    await this.createPickup();
    await this.topUpWallet(balanceKwd);
  }

  createPickup(fields = {}) {
    return this.sendRequest('POST', '/pickup-locations', {
      label: 'Main kitchen',
      area: 'Shuwaikh',
      block: '2',
      street: '21',
      contact_phone: '55550100',
      lat: 29.3545,
      lng: 47.9552,
      ...fields,
    });
  }

  createCustomer(fields = {}) {
    return this.sendRequest('POST', '/customers', {
      name: 'Noura Al-Ali',
      phone: '55550142',
      ...ADDRESS,
      ...fields,
    });
  }

  async topUpWallet(amountKwd) {
    const checkout = await this.sendRequest('POST', '/wallet/top-ups', { amount_kwd: amountKwd });
    await this.request.post(checkout.payment_url, { form: { card: '4242 4242 4242 4242' } });
  }

  createOrder(fields = {}) {
    return this.sendRequest('POST', '/orders', { ...ORDER, ...fields });
  }

  async listOrders() {
    return (await this.sendRequest('GET', '/orders')).items;
  }

  sendCompanyRequest(method, order, path, data) {
    return this.sendRequest(
      method,
      `/delivery-company/orders/${order.id}${path}`,
      data,
      COMPANY_KEY,
    );
  }

  uploadProofPhoto(order) {
    return this.request.put(`/api/v1/delivery-company/orders/${order.id}/proof-photo`, {
      headers: { Authorization: `Bearer ${COMPANY_KEY}` },
      multipart: { file: createReadStream(PHOTO_PATH) },
      failOnStatusCode: true,
    });
  }

  async waitForEmail(recipient) {
    const findEmail = async () => {
      const emails = await (await this.request.get('/test-mailbox')).json();
      return emails.findLast((email) => email.recipient === recipient);
    };
    await expect.poll(findEmail).toBeDefined();
    return findEmail();
  }

  async waitForCode(recipient) {
    return (await this.waitForEmail(recipient)).text.match(/\d{8}/)[0];
  }

  /** Returns the new member's email. */
  async addStaff() {
    const email = this.email.replace('owner', 'staff');
    await this.sendRequest('POST', '/members', { email });
    const code = await this.waitForCode(email);
    await this.sendRequest('POST', '/auth/accept-invite', { email, code, password: PASSWORD });
    return email;
  }

  async advanceOrder(order, lastStatus, fields = DRIVER) {
    for (const status of COURIER_STATUSES.slice(0, COURIER_STATUSES.indexOf(lastStatus) + 1)) {
      await this.sendCompanyRequest('POST', order, '/events', { status, ...fields });
    }
  }
}
