import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { requestConfirmation } from '@/components/sheet/confirmation';
import { SwitchRow } from '@/components/SwitchRow';
import type { Printer } from '@/services/printer/printerService';
import { useDeviceSettings, type LabelWidthMm } from '@/store/deviceSettings';
import { SHADOWS } from '@/theme/metrics';
import { buildSampleLabel } from './labelContent';
import { printTestLabel, useIsPrinting } from './printQueue';
import { ShippingLabel } from './ShippingLabel';

const LABEL_WIDTHS_MM: LabelWidthMm[] = [58, 80];
const PREVIEW_WIDTHS: Record<LabelWidthMm, number> = { 58: 240, 80: 280 };

export function PairedPrinterSettings({ printer }: { printer: Printer }): ReactNode {
  const { t } = useTranslation();
  const { labelWidthMm, isAutoPrintOn } = useDeviceSettings();
  const isPrinting = useIsPrinting(null);

  function confirmForgetting(): void {
    requestConfirmation({
      icon: 'print-outline',
      title: t('printing.forgetTitle', { name: printer.name }),
      message: t('printing.forgetMessage'),
      confirmLabel: t('printing.forgetPrinter'),
      isDestructive: true,
      onConfirm: () => useDeviceSettings.setState({ printer: null, isAutoPrintOn: false }),
    });
  }

  return (
    <>
      <ScreenBody>
        <RowGroup>
          <ListRow
            icon="print-outline"
            tone="success"
            title={printer.name}
            subtitle={t('printing.paired')}
            trailing={
              <LinkButton label={t('printing.forget')} tone="danger" onPress={confirmForgetting} />
            }
          />
          <SwitchRow
            icon="flash-outline"
            title={t('printing.autoPrint')}
            subtitle={t('printing.autoPrintHint')}
            value={isAutoPrintOn}
            onChange={(isOn) => useDeviceSettings.setState({ isAutoPrintOn: isOn })}
          />
        </RowGroup>
        <SectionTitle title={t('printing.labelWidth')} />
        <SegmentedControl
          label={t('printing.labelWidth')}
          options={LABEL_WIDTHS_MM.map((width) => ({
            value: width,
            label: t('printing.millimeters', { width }),
          }))}
          value={labelWidthMm}
          onChange={(width) => useDeviceSettings.setState({ labelWidthMm: width })}
        />
        <SectionTitle title={t('printing.preview')} />
        <View
          accessible
          role="img"
          aria-label={t('printing.preview')}
          className="items-center rounded-card bg-surface-variant py-5"
        >
          <View style={SHADOWS.raised}>
            <ShippingLabel content={buildSampleLabel()} width={PREVIEW_WIDTHS[labelWidthMm]} />
          </View>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isPrinting ? t('printing.printing') : t('printing.testPrint')}
          icon="print-outline"
          isBusy={isPrinting}
          onPress={printTestLabel}
        />
      </ScreenFooter>
    </>
  );
}
