import { Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import { bluetooth, PRINTER_ID } from './bleModule.test-support';
import { createBlePrinter } from './blePrinter';
import {
  mockAndroidPermissions,
  runUntilSettled,
  setUpBluetooth,
  tearDownBluetooth,
} from './printerFixtures.test-support';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('./bleModule.test-support'),
);

beforeEach(setUpBluetooth);
afterEach(tearDownBluetooth);

function runScan() {
  return runUntilSettled(
    createBlePrinter().scanForPrinters(jest.fn(), new AbortController().signal),
  );
}

function printLabel() {
  return runUntilSettled(createBlePrinter().printBytes(PRINTER_ID, Uint8Array.of(1)));
}

const OPERATIONS = [
  ['scan', runScan],
  ['print', printLabel],
] as const;

it.each(OPERATIONS)('fails to %s when Bluetooth is off', async (_name, runOperation) => {
  bluetooth.adapterState = 'PoweredOff';

  await expect(runOperation()).rejects.toMatchObject({ code: 'bluetooth_off' });
});

if (Platform.OS === 'ios') {
  it.each(OPERATIONS)('fails to %s when Bluetooth is denied', async (_name, runOperation) => {
    bluetooth.adapterState = 'Unauthorized';

    await expect(runOperation()).rejects.toMatchObject({ code: 'bluetooth_denied' });
  });
}

if (Platform.OS === 'android') {
  describe('Android 12', () => {
    it('requests nearby devices and not location', async () => {
      const requestMultiple = mockAndroidPermissions(31, 'granted');

      await runScan();

      expect(requestMultiple.mock.calls).toEqual([
        [['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
      ]);
    });

    it.each(OPERATIONS)(
      'fails to %s when nearby devices is denied',
      async (_name, runOperation) => {
        mockAndroidPermissions(31, 'never_ask_again');

        await expect(runOperation()).rejects.toMatchObject({ code: 'nearby_devices_denied' });
      },
    );
  });

  describe('Android 11', () => {
    it('requests location for a scan', async () => {
      const requestMultiple = mockAndroidPermissions(30, 'granted');

      await runScan();

      expect(requestMultiple.mock.calls).toEqual([[['android.permission.ACCESS_FINE_LOCATION']]]);
    });

    it('fails to scan when location is denied', async () => {
      mockAndroidPermissions(30, 'denied');

      await expect(runScan()).rejects.toMatchObject({ code: 'location_denied' });
    });

    it('converts an unauthorized scan to location_denied', async () => {
      mockAndroidPermissions(30, 'granted');
      bluetooth.scanErrorCode = BleErrorCode.BluetoothUnauthorized;

      await expect(runScan()).rejects.toMatchObject({ code: 'location_denied' });
    });

    it('prints without requesting a permission', async () => {
      const requestMultiple = mockAndroidPermissions(30, 'denied');

      await printLabel();

      expect(requestMultiple).not.toHaveBeenCalled();
    });
  });
}
