import { encode } from 'upng-js';
import { create } from 'zustand';
import {
  PrinterError,
  type PrinterErrorCode,
  type PrinterService,
} from '@/services/printer/printerService';
import { decodeEscPos } from './decodeEscPos';

const PRINTER = { id: 'fake-printer', name: 'MTP-2' };
const SCAN_DURATION_MS = 2_000;
const PRINT_DURATION_MS = 1_500;

type Printout = { bytes: Uint8Array; pngUri: string; aspectRatio: number };

type FakePrinterState = {
  /** `unreachable` is a printer that is switched off. */
  fault: PrinterErrorCode | null;
  printouts: Printout[];
};

export const useFakePrinter = create<FakePrinterState>(() => ({ fault: null, printouts: [] }));

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function renderPrintout(bytes: Uint8Array): Printout {
  const { width, height, data } = decodeEscPos(bytes);
  const png = new Uint8Array(encode([data.buffer], width, height, 0));
  const base64 = btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(''));
  return { bytes, pngUri: `data:image/png;base64,${base64}`, aspectRatio: width / height };
}

export const fakePrinter: PrinterService = {
  async scanForPrinters(onFound) {
    const { fault } = useFakePrinter.getState();
    if (!fault) onFound(PRINTER);
    else if (fault !== 'unreachable') throw new PrinterError(fault, `fault=${fault} is set`);
    await waitForTimeout(SCAN_DURATION_MS);
  },

  async printBytes(_printerId, bytes) {
    await waitForTimeout(PRINT_DURATION_MS);
    const { fault, printouts } = useFakePrinter.getState();
    if (fault) throw new PrinterError(fault, `fault=${fault} is set`);
    useFakePrinter.setState({ printouts: [...printouts, renderPrintout(bytes)] });
  },

  openSettings: async () => useFakePrinter.setState({ fault: null }),
};
