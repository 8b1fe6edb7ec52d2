import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encode } from 'upng-js';
import { DRIVER } from '../e2e/support/ApiDriver';
import { LONG_LABEL_ORDERS } from '../e2e/support/sampleInputs';
import { OUTPUT_DIRECTORY, SEEDED_OWNER_EMAIL, test } from './fixtures';

test('pairing a printer', async ({ app, strings, standIns, captureScreen }) => {
  await app.signIn(SEEDED_OWNER_EMAIL);
  await app.openMenuRow(strings.printing.title);
  await captureScreen('printer-intro');
  await standIns.setState('printer', { fault: 'unreachable' });
  await app.tapButton(strings.printing.scan);
  await app.getText(strings.printing.noneFound).waitFor();
  await captureScreen('printer-none-found');
  await standIns.setState('printer', { fault: 'bluetooth_off' });
  await app.tapButton(strings.printing.scan);
  await captureScreen('printer-bluetooth-off');
  await standIns.setState('printer', { fault: 'nearby_devices_denied' });
  await app.tapButton(strings.common.retry);
  await captureScreen('printer-permission-denied');
  await app.tapButton(strings.common.openSettings);
  await app.tapButton(strings.common.retry);
  await captureScreen('printer-scanning');
  await app.tapRow('MTP-2');
  await app.waitForToastToHide();
  await captureScreen('printer-paired');
  await app.tapButton(strings.printing.testPrint);
  await captureScreen('printer-printing');
});

test('printing labels', async ({ api, app, page, strings, standIns, captureScreen }) => {
  const script = app.isArabic ? 'arabic' : 'english';
  await api.createReadyBusiness();
  await api.createOrder(LONG_LABEL_ORDERS[script]);
  await app.signIn(api.email);
  await app.tapRow('#1');
  await app.tapButton(strings.printing.printLabel);
  await captureScreen('printer-not-paired');
  await page.reload();
  await app.pairPrinter(app.isArabic ? '58' : '80');
  await standIns.setState('printer', { fault: 'unreachable' });
  await app.tapRow('#1');
  await app.tapButton(strings.printing.printLabel);
  await app.getButton(strings.common.retry).waitFor();
  await captureScreen('printer-not-reachable');

  await standIns.setState('printer', { fault: null });
  await app.tapButton(strings.common.retry);
  const { data, width, height } = await standIns.waitForPrintout();
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `label-${script}-${width}.png`),
    Buffer.from(encode([data.buffer], width, height, 0)),
  );
});

test('the courier on the map @main', async ({ api, app, strings, standIns, captureScreen }) => {
  await api.createReadyBusiness();
  const order = await api.createOrder({
    area: 'salwa',
    drop_lat: 29.3,
    drop_lng: 48.09,
    cod_kwd: '12.5',
  });
  await api.advanceOrder(order, 'in_transit', { ...DRIVER, lat: 29.332, lng: 48.02 });
  await app.signIn(api.email);
  await app.tapRow('#1');
  await captureScreen('order-map');
  await app.tapButton(strings.common.back);
  await standIns.setState('map', { canLoadTiles: false });
  await app.tapRow('#1');
  await captureScreen('order-map-unavailable');
});

test('the pin picker', async ({ api, app, strings, standIns, captureScreen }) => {
  await api.createBusiness();
  await app.signIn(api.email);
  await app.tapRow(strings.pickups.addFirst);
  await app.tapRow(strings.map.pin);
  await captureScreen('pin-picker');
  await app.tapButton(strings.map.useSpot);
  await captureScreen('pin-set');
  await standIns.setState('map', { canLoadTiles: false });
  await app.tapRow(strings.map.pin);
  await captureScreen('pin-picker-unavailable');
});

test('photos', async ({ api, app, page, strings, captureScreen }) => {
  await api.createReadyBusiness();
  await api.createCustomer();
  await app.signIn(api.email);
  await app.tapButton(strings.orders.createFirst);
  await app.tapRow('Noura Al-Ali');
  await app.attachPhoto();
  await captureScreen('photo-attached');
  await page.route('**/attachments/*', (route) => route.abort(), { times: 1 });
  await app.tapButton(strings.newOrder.send);
  await app.getButton(strings.orderDetail.cancel).scrollIntoViewIfNeeded();
  await app.waitForToastToHide();
  await captureScreen('photo-failed');
  const [order] = await api.listOrders();
  await api.advanceOrder(order, 'delivered');
  await api.uploadProofPhoto(order);
  await app.tapButton(strings.common.retry);
  await app.getButton(strings.photos.kinds.proof_photo).scrollIntoViewIfNeeded();
  await captureScreen('photo-tiles');
  await app.tapButton(strings.photos.kinds.proof_photo);
  await captureScreen('photo-full-screen');
});
