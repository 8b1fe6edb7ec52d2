import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderStatus } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { STATUS_TRAITS } from './orderStatus';

export function OrderStatusChip({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_TRAITS[status];
  return <Chip label={t(`orders.statuses.${status}`)} icon={icon} tone={tone} />;
}
