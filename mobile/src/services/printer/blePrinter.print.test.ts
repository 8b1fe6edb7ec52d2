import { bluetooth, PRINTER_ID } from './bleModule.test-support';
import { createBlePrinter } from './blePrinter';
import { runUntilSettled, setUpBluetooth, tearDownBluetooth } from './printerFixtures.test-support';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('./bleModule.test-support'),
);

const LABEL = Buffer.from(Array.from({ length: 20_000 }, (_, index) => index % 256));
const SHORT_LABEL = LABEL.subarray(0, 250);

beforeEach(setUpBluetooth);
afterEach(tearDownBluetooth);

function printLabel(label = SHORT_LABEL) {
  return runUntilSettled(createBlePrinter().printBytes(PRINTER_ID, label));
}

function getChunkSizes() {
  return bluetooth.receivedChunks.map((chunk) => chunk.length);
}

function getReceivedBytes() {
  return Buffer.concat(bluetooth.receivedChunks);
}

it('writes 20,000 bytes at MTU 23 in chunks of at most 20 bytes that reassemble exactly', async () => {
  bluetooth.maxMtu = 23;

  await printLabel(LABEL);

  expect(Math.max(...getChunkSizes())).toBe(20);
  expect(getReceivedBytes()).toEqual(LABEL);
});

it('fails as unreachable without a retry when the printer disconnects halfway', async () => {
  bluetooth.maxMtu = 23;
  bluetooth.disconnectAfterChunkCount = 500;

  await expect(printLabel(LABEL)).rejects.toMatchObject({ code: 'unreachable' });

  expect(getReceivedBytes()).toHaveLength(10_000);
  expect(bluetooth.connectAttemptCount).toBe(1);
});

it('limits chunks to 100 bytes at a large MTU', async () => {
  bluetooth.maxMtu = 517;

  await printLabel();

  expect(getChunkSizes()).toEqual([100, 100, 50]);
});

it('prints when the printer rejects the MTU request', async () => {
  bluetooth.rejectsMtuRequest = true;

  await printLabel();

  expect(getReceivedBytes()).toEqual(SHORT_LABEL);
});

it.each(['mtu', 'disconnect'] as const)('prints when the %s request stalls', async (operation) => {
  bluetooth.stalledOperation = operation;

  await printLabel();

  expect(getReceivedBytes()).toEqual(SHORT_LABEL);
});

it.each(['discovery', 'write'] as const)(
  'fails and disconnects when a %s stalls',
  async (operation) => {
    bluetooth.stalledOperation = operation;

    await expect(printLabel()).rejects.toMatchObject({ code: 'unreachable' });

    expect(bluetooth.isConnected).toBe(false);
  },
);

it('fails as unreachable when the printer is off', async () => {
  bluetooth.isPrinterOn = false;

  await expect(printLabel()).rejects.toMatchObject({ code: 'unreachable' });
});

it('disconnects after a successful job', async () => {
  await printLabel();

  expect(bluetooth.isConnected).toBe(false);
});

it('writes with response when the printer supports both write types', async () => {
  await printLabel();

  expect(bluetooth.unconfirmedWriteCount).toBe(0);
});

it('delivers every write without response before it disconnects', async () => {
  bluetooth.isWritableWithResponse = false;

  await printLabel();

  expect(getReceivedBytes()).toEqual(SHORT_LABEL);
});

it.each([
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['0000ff00-0000-1000-8000-00805f9b34fb', '0000ff02-0000-1000-8000-00805f9b34fb'],
  ['0000ffe0-0000-1000-8000-00805f9b34fb', '0000ffe1-0000-1000-8000-00805f9b34fb'],
  ['0000fff0-0000-1000-8000-00805f9b34fb', '0000fff2-0000-1000-8000-00805f9b34fb'],
])('prints through service %s', async (serviceUuid, characteristicUuid) => {
  Object.assign(bluetooth, { serviceUuid, characteristicUuid });

  await printLabel();

  expect(getReceivedBytes()).toEqual(SHORT_LABEL);
});

it.each([
  ['an unknown service', { serviceUuid: '0000ae30-0000-1000-8000-00805f9b34fb' }],
  [
    'a read-only characteristic',
    { isWritableWithResponse: false, isWritableWithoutResponse: false },
  ],
])('fails as not_a_printer for a device with %s', async (_description, device) => {
  Object.assign(bluetooth, device);

  await expect(printLabel()).rejects.toMatchObject({ code: 'not_a_printer' });
});

it('runs concurrent jobs in sequence', async () => {
  const printer = createBlePrinter();
  const labels = [Buffer.alloc(250, 1), Buffer.alloc(250, 2)];

  await runUntilSettled(Promise.all(labels.map((label) => printer.printBytes(PRINTER_ID, label))));

  expect(getReceivedBytes()).toEqual(Buffer.concat(labels));
});

it('runs the next job after a job fails', async () => {
  const printer = createBlePrinter();
  bluetooth.isPrinterOn = false;
  await expect(runUntilSettled(printer.printBytes(PRINTER_ID, LABEL))).rejects.toThrow();
  bluetooth.isPrinterOn = true;

  await runUntilSettled(printer.printBytes(PRINTER_ID, SHORT_LABEL));

  expect(getReceivedBytes()).toEqual(SHORT_LABEL);
});
