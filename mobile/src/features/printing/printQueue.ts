import { create } from 'zustand';
import type { OrderDetail } from '@/api/generated';
import type { PrinterErrorCode } from '@/services/printer/printerService';
import { buildLabelContent, buildSampleLabel, type LabelContent } from './labelContent';

export type PrintProblem = PrinterErrorCode | 'not_paired' | 'capture_failed';

/** `orderId` is null for a test print. */
export type PrintJob = { orderId: string | null; content: LabelContent };

type PrintQueue = {
  /** Only the first job runs. */
  jobs: PrintJob[];
  /** Why the first job failed. It stays failed until the user retries or dismisses it. */
  problem: PrintProblem | null;
};

export const usePrintQueue = create<PrintQueue>(() => ({ jobs: [], problem: null }));

function enqueueJob(job: PrintJob): void {
  const { jobs } = usePrintQueue.getState();
  if (jobs.some(({ orderId }) => orderId === job.orderId)) return;
  usePrintQueue.setState({ jobs: [...jobs, job] });
}

export function printOrderLabel(order: OrderDetail): void {
  enqueueJob({ orderId: order.id, content: buildLabelContent(order) });
}

export function printTestLabel(): void {
  enqueueJob({ orderId: null, content: buildSampleLabel() });
}

export function useIsPrinting(orderId: string | null): boolean {
  return usePrintQueue(
    ({ jobs, problem }) => !problem && jobs.some((job) => job.orderId === orderId),
  );
}

export function failCurrentJob(problem: PrintProblem): void {
  usePrintQueue.setState(({ jobs }) => ({ problem: jobs.length > 0 ? problem : null }));
}

export function retryCurrentJob(): void {
  usePrintQueue.setState({ problem: null });
}

export function removeCurrentJob(): void {
  usePrintQueue.setState(({ jobs }) => ({ jobs: jobs.slice(1), problem: null }));
}

export function clearPrintQueue(): void {
  usePrintQueue.setState(usePrintQueue.getInitialState());
}
