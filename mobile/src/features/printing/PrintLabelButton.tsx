import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { printOrderLabel, useIsPrinting } from './printQueue';

export function PrintLabelButton({
  order,
  className,
}: {
  order: OrderDetail;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const isPrinting = useIsPrinting(order.id);
  return (
    <Button
      label={isPrinting ? t('printing.printing') : t('printing.printLabel')}
      icon="print-outline"
      variant="tonal"
      isBusy={isPrinting}
      onPress={() => printOrderLabel(order)}
      className={className}
    />
  );
}
