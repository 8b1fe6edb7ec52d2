import { useMutation, type MutationStatus } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import {
  PrinterError,
  type Printer,
  type PrinterErrorCode,
} from '@/services/printer/printerService';
import { useServices } from '@/services/services';

type PrinterScan = {
  printers: Printer[];
  status: MutationStatus;
  problem: PrinterErrorCode | null;
  startScan: () => void;
};

export function usePrinterScan(): PrinterScan {
  const services = useServices();
  const [printers, setPrinters] = useState<Printer[]>([]);
  const abortControllerRef = useRef<AbortController>(null);

  const { status, error, mutate } = useMutation({
    mutationFn() {
      setPrinters([]);
      abortControllerRef.current = new AbortController();
      return services.printer.scanForPrinters(
        (printer) => setPrinters((found) => [...found, printer]),
        abortControllerRef.current.signal,
      );
    },
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    printers,
    status,
    problem: error instanceof PrinterError ? error.code : null,
    startScan: mutate,
  };
}
