import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { attachImage } from '@/api/generated';
import { RequestError } from '@/api/RequestError';
import { showSuccessToast } from '@/components/toasts';
import { refreshOrderDetail } from '@/features/orders/orderQueries';
import { PrinterError } from '@/services/printer/printerService';
import { useServices } from '@/services/services';
import { useDeviceSettings, type LabelWidthMm } from '@/store/deviceSettings';
import { failCurrentJob, removeCurrentJob, type PrintJob } from './printQueue';
import { captureRaster } from './raster/captureRaster';
import { ShippingLabel } from './ShippingLabel';

// The printable width at 203 dpi.
const DOT_WIDTHS: Record<LabelWidthMm, number> = { 58: 384, 80: 576 };

/** Lays the job's label out below the screen, captures it and prints it, once per mount. */
export function PrintJobRunner({ job }: { job: PrintJob }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [{ printer, labelWidthMm }] = useState(useDeviceSettings.getState);
  const labelRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const width = DOT_WIDTHS[labelWidthMm];

  async function uploadLabel(orderId: string, pngBase64: string): Promise<void> {
    const uri = `data:image/png;base64,${pngBase64}`;
    const file = await services.localFiles.createUploadPart({
      uri,
      name: 'label.png',
      type: 'image/png',
    });
    try {
      await attachImage(orderId, 'label', { file });
      await refreshOrderDetail(orderId);
    } catch (error) {
      // The label is already on paper. Its copy is optional, and is skipped when offline.
      if (!(error instanceof RequestError)) throw error;
    }
  }

  const printLabel = useEffectEvent(async () => {
    if (!printer) return failCurrentJob('not_paired');
    try {
      const { bytes, pngBase64 } = await captureRaster(labelRef, { width, height }, width);
      await services.printer.printBytes(printer.id, bytes);
      showSuccessToast(t('printing.printed'));
      removeCurrentJob();
      if (job.orderId) void uploadLabel(job.orderId, pngBase64);
    } catch (error) {
      failCurrentJob(error instanceof PrinterError ? error.code : 'capture_failed');
    }
  });

  const isLaidOut = height > 0;
  useEffect(() => {
    if (!isLaidOut) return;
    // Layout is reported before the native views are drawn.
    const frameId = requestAnimationFrame(() => void printLabel());
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut]);

  return (
    <View aria-hidden className="absolute top-full" style={{ width }}>
      <View
        ref={labelRef}
        collapsable={false}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <ShippingLabel content={job.content} width={width} />
      </View>
    </View>
  );
}
