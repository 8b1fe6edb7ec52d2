import { PrinterError } from './printerService';

export function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Rejects with `unreachable` after `timeoutMs`. The operation itself is not cancelled. */
export function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new PrinterError('unreachable', `${operationName} exceeded timeoutMs=${timeoutMs}`));
    }, timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
