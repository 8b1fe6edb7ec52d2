export type Printer = { id: string; name: string };

export type PrinterErrorCode =
  | 'bluetooth_unsupported'
  | 'bluetooth_off'
  /** iOS. */
  | 'bluetooth_denied'
  /** Android 12 and later. */
  | 'nearby_devices_denied'
  /** Android 11 and earlier, where a scan needs the location permission and location services. */
  | 'location_denied'
  | 'location_off'
  | 'not_a_printer'
  | 'unreachable';

export class PrinterError extends Error {
  constructor(
    readonly code: PrinterErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A transport for bytes. It knows nothing about labels. Failures throw a PrinterError. */
export type PrinterService = {
  /** Reports each nearby device once. Resolves when the scan times out or `signal` aborts. */
  scanForPrinters: (onFound: (printer: Printer) => void, signal: AbortSignal) => Promise<void>;
  /** Connects, writes and disconnects. It never retries. */
  printBytes: (printerId: string, bytes: Uint8Array) => Promise<void>;
  /** Opens the system settings in which the user can clear the error. */
  openSettings: (code: PrinterErrorCode) => Promise<void>;
};
