import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { useAction } from '@/hooks/useAction';
import type { PrinterErrorCode } from '@/services/printer/printerService';
import { useServices } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';
import type { Tone } from '@/theme/colors';
import type { PrintProblem } from './printQueue';

const SYSTEM_SETTINGS_PROBLEMS: PrinterErrorCode[] = [
  'bluetooth_off',
  'bluetooth_denied',
  'nearby_devices_denied',
  'location_denied',
  'location_off',
];

const APPEARANCES: Record<PrintProblem, { icon: IconName; tone: Tone }> = {
  not_paired: { icon: 'print-outline', tone: 'primary' },
  unreachable: { icon: 'print-outline', tone: 'danger' },
  not_a_printer: { icon: 'help-circle-outline', tone: 'danger' },
  capture_failed: { icon: 'document-outline', tone: 'danger' },
  bluetooth_unsupported: { icon: 'bluetooth', tone: 'neutral' },
  bluetooth_off: { icon: 'bluetooth', tone: 'info' },
  bluetooth_denied: { icon: 'lock-closed-outline', tone: 'warning' },
  nearby_devices_denied: { icon: 'lock-closed-outline', tone: 'warning' },
  location_denied: { icon: 'lock-closed-outline', tone: 'warning' },
  location_off: { icon: 'location-outline', tone: 'info' },
};

type Props = { problem: PrintProblem; onRetry: () => void; onOpenPrinterScreen?: () => void };

export function PrintProblemView({ problem, onRetry, onOpenPrinterScreen }: Props): ReactNode {
  const { t } = useTranslation();
  const printerName = useDeviceSettings((settings) => settings.printer?.name);
  const systemSettings = useAction(useServices().printer.openSettings);
  const settingsProblem = SYSTEM_SETTINGS_PROBLEMS.find((code) => code === problem);
  const isPaired = problem !== 'not_paired';

  return (
    <MessageView
      illustration={<IconTile {...APPEARANCES[problem]} size={72} />}
      title={t(`printing.problemTitles.${problem}`)}
      message={t(`printing.problemMessages.${problem}`, {
        name: printerName ?? t('printing.thePrinter'),
      })}
    >
      {settingsProblem && (
        <Button
          label={t('common.openSettings')}
          icon="settings-outline"
          onPress={() => systemSettings.mutate(settingsProblem)}
        />
      )}
      {isPaired && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant={settingsProblem ? 'tonal' : 'primary'}
          onPress={onRetry}
        />
      )}
      {onOpenPrinterScreen && !settingsProblem && (
        <Button
          label={isPaired ? t('printing.settings') : t('printing.setUp')}
          variant={isPaired ? 'tonal' : 'primary'}
          onPress={onOpenPrinterScreen}
        />
      )}
    </MessageView>
  );
}
