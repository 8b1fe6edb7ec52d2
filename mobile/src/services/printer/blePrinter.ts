import { BleManager } from 'react-native-ble-plx';
import { waitUntilPoweredOn } from './adapterState';
import { throwAsPrinterError } from './bleErrors';
import { requestConnectPermission, requestScanPermission } from './bluetoothPermissions';
import { scanForDevices } from './deviceScan';
import type { PrinterService } from './printerService';
import { runPrintJob } from './printJob';
import { createSerialQueue } from './serialQueue';
import { openSystemSettings } from './systemSettings';

export function createBlePrinter(): PrinterService {
  // BleManager tracks one scan, so overlapping scans would stop each other.
  const enqueueScan = createSerialQueue();
  const enqueuePrintJob = createSerialQueue();
  let manager: BleManager | undefined;

  // Constructing BleManager shows the iOS permission prompt, so it is deferred until first use.
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    scanForPrinters: (onFound, signal) =>
      enqueueScan(async () => {
        if (signal.aborted) return;
        await requestScanPermission();
        await waitUntilPoweredOn(getManager(), signal);
        await scanForDevices(getManager(), onFound, signal);
      }).catch(throwAsPrinterError),

    printBytes: (printerId, bytes) =>
      enqueuePrintJob(async () => {
        await requestConnectPermission();
        await waitUntilPoweredOn(getManager());
        await runPrintJob(getManager(), printerId, bytes);
      }).catch(throwAsPrinterError),

    openSettings: openSystemSettings,
  };
}
