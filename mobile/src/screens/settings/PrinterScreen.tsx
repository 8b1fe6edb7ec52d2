import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { PairedPrinterSettings } from '@/features/printing/PairedPrinterSettings';
import { PrinterScanner } from '@/features/printing/PrinterScanner';
import { useDeviceSettings } from '@/store/deviceSettings';

export function PrinterScreen(): ReactNode {
  const { t } = useTranslation();
  const printer = useDeviceSettings((settings) => settings.printer);
  return (
    <StackScreen title={t('printing.title')}>
      {printer ? <PairedPrinterSettings printer={printer} /> : <PrinterScanner />}
    </StackScreen>
  );
}
