import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { OrderDetail } from '@/api/generated';
import { getAreaName } from '@/features/addresses/kuwaitAreas';
import { i18n } from '@/i18n/i18n';

function formatCountdown(expiresAt: string, now: number): string {
  const secondCount = Math.max(0, differenceInSeconds(expiresAt, now));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function getStatusHeadline(order: OrderDetail): string {
  return i18n.t(`orderDetail.headlines.${order.status}`, { area: getAreaName(order.area) });
}

export function describeStatus(order: OrderDetail, now: number): string {
  if (order.status === 'cancelled') {
    return i18n.t(`orderDetail.cancelReasons.${order.cancel_reason ?? 'merchant_cancelled'}`);
  }
  return i18n.t(`orderDetail.descriptions.${order.status}`, {
    countdown: formatCountdown(order.expires_at, now),
    pickup: order.pickup.label,
    customer: order.customer_name,
  });
}
