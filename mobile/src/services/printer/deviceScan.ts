import { type BleError, type BleManager, type Device, ScanMode } from 'react-native-ble-plx';
import type { Printer } from './printerService';

const SCAN_DURATION_MS = 10_000;
// Android's default, LowPower, listens for a fraction of the time and can miss a printer.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

/** Reports each named device once. There is no service filter: many printers advertise none. */
export function scanForDevices(
  manager: BleManager,
  onFound: (printer: Printer) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return Promise.resolve();

  return new Promise((resolve, reject) => {
    const reportedIds = new Set<string>();
    const timer = setTimeout(finishScan, SCAN_DURATION_MS);
    signal.addEventListener('abort', finishScan);
    manager.startDeviceScan(null, SCAN_OPTIONS, handleScanResult).catch(failScan);

    function handleScanResult(error: BleError | null, device: Device | null) {
      if (error) return failScan(error);
      // localName comes from the advertisement. name is cached by the system and can be stale.
      const name = device?.localName?.trim() || device?.name?.trim();
      if (!device || !name || reportedIds.has(device.id)) return;
      reportedIds.add(device.id);
      onFound({ id: device.id, name });
    }

    function finishScan() {
      void stopScan().then(resolve);
    }

    function failScan(error: unknown) {
      void stopScan().then(() => reject(error));
    }

    async function stopScan() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishScan);
      // A failure to stop must not replace the outcome of the scan.
      await Promise.allSettled([manager.stopDeviceScan()]);
    }
  });
}
