import { PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { resetBluetooth } from './bleModule.test-support';

export function setUpBluetooth() {
  jest.useFakeTimers();
  resetBluetooth();
  if (Platform.OS === 'android') mockAndroidPermissions(34, 'granted');
}

export async function tearDownBluetooth() {
  // The constructor returns a singleton until it is destroyed.
  await new BleManager().destroy();
  jest.restoreAllMocks();
  jest.useRealTimers();
}

/** Answers every permission request with `status`, and returns the spy on the requests. */
export function mockAndroidPermissions(apiLevel: number, status: PermissionStatus) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(
      async (permissions) => Object.fromEntries(permissions.map((name) => [name, status])) as never,
    );
}

/** Runs every fake timer, then returns the outcome of `operation`. */
export async function runUntilSettled<Result>(operation: Promise<Result>) {
  await Promise.allSettled([operation, jest.runAllTimersAsync()]);
  return operation;
}
