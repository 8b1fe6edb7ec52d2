import { Linking, Platform } from 'react-native';
import type { PrinterErrorCode } from './printerService';

const ANDROID_INTENT_ACTIONS: Partial<Record<PrinterErrorCode, string>> = {
  bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS has no public link to its Bluetooth settings, so it always opens the app's settings. */
export function openSystemSettings(code: PrinterErrorCode): Promise<void> {
  const action = ANDROID_INTENT_ACTIONS[code];
  return Platform.OS === 'android' && action ? Linking.sendIntent(action) : Linking.openSettings();
}
