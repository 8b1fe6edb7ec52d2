import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { PrinterError, type PrinterErrorCode } from './printerService';

const ANDROID_12_API_LEVEL = 31;
// Android presents these two as one permission, "Nearby devices".
const NEARBY_DEVICES_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

/** Does nothing on iOS, which prompts by itself and reports a denial as an adapter state. */
export async function requestScanPermission(): Promise<void> {
  if (isAndroid12OrLater()) {
    await requestAndroidPermissions(NEARBY_DEVICES_PERMISSIONS);
  } else if (Platform.OS === 'android') {
    await requestAndroidPermissions(['android.permission.ACCESS_FINE_LOCATION']);
  }
}

/** Android 11 and earlier need no runtime permission to connect to a known device. */
export async function requestConnectPermission(): Promise<void> {
  if (isAndroid12OrLater()) await requestAndroidPermissions(NEARBY_DEVICES_PERMISSIONS);
}

/** Returns the code of the permission that guards Bluetooth on this operating system version. */
export function getPermissionErrorCode(): PrinterErrorCode {
  if (Platform.OS !== 'android') return 'bluetooth_denied';
  return isAndroid12OrLater() ? 'nearby_devices_denied' : 'location_denied';
}

function isAndroid12OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

async function requestAndroidPermissions(permissions: Permission[]): Promise<void> {
  const statuses = await PermissionsAndroid.requestMultiple(permissions);
  for (const permission of permissions) {
    const status = statuses[permission];
    if (status !== PermissionsAndroid.RESULTS.GRANTED) {
      throw new PrinterError(getPermissionErrorCode(), `${permission} has status=${status}`);
    }
  }
}
