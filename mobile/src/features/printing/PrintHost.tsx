import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Sheet } from '@/components/sheet/Sheet';
import { PrintJobRunner } from './PrintJobRunner';
import { PrintProblemView } from './PrintProblemView';
import { clearPrintQueue, removeCurrentJob, retryCurrentJob, usePrintQueue } from './printQueue';

/** Mounted beside the screens, because a view on a covered screen cannot be captured. */
export function PrintHost(): ReactNode {
  const navigation = useNavigation();
  const {
    jobs: [job],
    problem,
  } = usePrintQueue();
  useEffect(() => clearPrintQueue, []);

  function openPrinterScreen(): void {
    clearPrintQueue();
    navigation.navigate('Printer');
  }

  if (!job) return null;
  if (!problem) return <PrintJobRunner key={job.orderId} job={job} />;
  return (
    <Sheet onClose={removeCurrentJob}>
      <PrintProblemView
        problem={problem}
        onRetry={retryCurrentJob}
        onOpenPrinterScreen={openPrinterScreen}
      />
    </Sheet>
  );
}
