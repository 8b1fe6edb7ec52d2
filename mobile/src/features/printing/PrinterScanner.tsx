import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { showSuccessToast } from '@/components/toasts';
import type { Printer } from '@/services/printer/printerService';
import { useDeviceSettings } from '@/store/deviceSettings';
import { PrintProblemView } from './PrintProblemView';
import { usePrinterScan } from './usePrinterScan';

export function PrinterScanner(): ReactNode {
  const { t } = useTranslation();
  const { printers, status, problem, startScan } = usePrinterScan();
  const isScanning = status === 'pending';

  function pairPrinter(printer: Printer): void {
    useDeviceSettings.setState({ printer });
    showSuccessToast(t('printing.pairedWith', { name: printer.name }));
  }

  if (problem) {
    return (
      <ScreenBody>
        <PrintProblemView problem={problem} onRetry={startScan} />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        {status === 'success' && printers.length === 0 ? (
          <EmptyView
            icon="search"
            tone="warning"
            title={t('printing.noneFound')}
            message={t('printing.noneFoundMessage')}
          />
        ) : (
          <EmptyView
            icon="print"
            title={t('printing.introTitle')}
            message={t('printing.introMessage')}
          />
        )}
        {printers.length > 0 && (
          <RowGroup title={t('printing.nearby')}>
            {printers.map((printer) => (
              <ListRow
                key={printer.id}
                icon="bluetooth"
                tone="info"
                title={printer.name}
                subtitle={t('printing.tapToPair')}
                onPress={() => pairPrinter(printer)}
              />
            ))}
          </RowGroup>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isScanning ? t('printing.scanning') : t('printing.scan')}
          icon="bluetooth"
          isBusy={isScanning}
          onPress={startScan}
        />
      </ScreenFooter>
    </>
  );
}
