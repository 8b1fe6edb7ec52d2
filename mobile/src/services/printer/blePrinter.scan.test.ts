import { BleErrorCode } from 'react-native-ble-plx';
import { bluetooth, emitAdapterState, emitAdvertisement } from './bleModule.test-support';
import { createBlePrinter } from './blePrinter';
import { runUntilSettled, setUpBluetooth, tearDownBluetooth } from './printerFixtures.test-support';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('./bleModule.test-support'),
);

beforeEach(setUpBluetooth);
afterEach(tearDownBluetooth);

async function startScan(printer = createBlePrinter()) {
  const onFound = jest.fn();
  const controller = new AbortController();
  const scan = printer.scanForPrinters(onFound, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return { onFound, controller, scan };
}

function runScan() {
  return runUntilSettled(
    createBlePrinter().scanForPrinters(jest.fn(), new AbortController().signal),
  );
}

it('creates no native client before first use', () => {
  createBlePrinter();

  expect(bluetooth.clientCount).toBe(0);
});

it('scans without a service filter', async () => {
  await runScan();

  expect(bluetooth.scanFilter).toBeNull();
});

it('reports a device once when it advertises repeatedly', async () => {
  const { onFound } = await startScan();

  emitAdvertisement({ id: 'A', name: 'MTP-II' });
  emitAdvertisement({ id: 'A', name: 'MTP-II' });

  expect(onFound.mock.calls).toEqual([[{ id: 'A', name: 'MTP-II' }]]);
});

it('reports a device only after its name is known', async () => {
  const { onFound } = await startScan();

  emitAdvertisement({ id: 'A' });
  emitAdvertisement({ id: 'A', localName: 'PT-210' });

  expect(onFound.mock.calls).toEqual([[{ id: 'A', name: 'PT-210' }]]);
});

it('stops scanning after 10 seconds', async () => {
  const startTime = Date.now();

  await runScan();

  expect(Date.now() - startTime).toBe(10_000);
  expect(bluetooth.isScanning).toBe(false);
});

it.each(['PoweredOn', 'Unknown'])('resolves on abort while the adapter is %s', async (state) => {
  bluetooth.adapterState = state;
  const { controller, scan } = await startScan();

  controller.abort();
  await scan;

  expect(bluetooth.isScanning).toBe(false);
});

it('keeps a second scan running when the first is aborted', async () => {
  const printer = createBlePrinter();
  const first = await startScan(printer);
  const second = await startScan(printer);

  first.controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  emitAdvertisement({ id: 'A', name: 'MTP-II' });

  expect(second.onFound).toHaveBeenCalledTimes(1);
});

it.each(['Unknown', 'Resetting'])('scans after the adapter leaves state %s', async (state) => {
  bluetooth.adapterState = state;
  await startScan();
  expect(bluetooth.isScanning).toBe(false);

  emitAdapterState('PoweredOn');
  await jest.advanceTimersByTimeAsync(0);

  expect(bluetooth.isScanning).toBe(true);
});

it.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Resetting', 'bluetooth_off'],
  ['Unsupported', 'bluetooth_unsupported'],
])('converts a persistent adapter state of %s to %s', async (state, code) => {
  bluetooth.adapterState = state;

  await expect(runScan()).rejects.toMatchObject({ code });
});

it.each([
  [BleErrorCode.BluetoothUnsupported, 'bluetooth_unsupported'],
  [BleErrorCode.BluetoothPoweredOff, 'bluetooth_off'],
  [BleErrorCode.LocationServicesDisabled, 'location_off'],
  [BleErrorCode.ScanStartFailed, 'unreachable'],
])('converts scan error %d to %s', async (errorCode, code) => {
  bluetooth.scanErrorCode = errorCode;

  await expect(runScan()).rejects.toMatchObject({ code });
});
