import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { getPermissionErrorCode } from './bluetoothPermissions';
import { PrinterError, type PrinterErrorCode } from './printerService';

export function throwAsPrinterError(error: unknown): never {
  if (error instanceof PrinterError) throw error;
  if (error instanceof BleError) {
    throw new PrinterError(
      convertErrorCode(error.errorCode),
      `${error.message} (errorCode=${error.errorCode}, reason=${error.reason})`,
    );
  }
  throw new PrinterError('unreachable', String(error));
}

function convertErrorCode(errorCode: BleErrorCode): PrinterErrorCode {
  switch (errorCode) {
    case BleErrorCode.BluetoothUnsupported:
      return 'bluetooth_unsupported';
    case BleErrorCode.BluetoothUnauthorized:
      return getPermissionErrorCode();
    case BleErrorCode.BluetoothPoweredOff:
      return 'bluetooth_off';
    case BleErrorCode.LocationServicesDisabled:
      return 'location_off';
    default:
      // Includes OperationCancelled, which is how Android reports a connect timeout.
      return 'unreachable';
  }
}
