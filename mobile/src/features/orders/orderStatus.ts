import type { OrderStatus, OrderTab, Vehicle } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

export const DELIVERY_STEPS: OrderStatus[] = [
  'broadcast',
  'accepted',
  'picked_up',
  'in_transit',
  'delivered',
];

export const STATUS_TRAITS: Record<OrderStatus, { tab: OrderTab; tone: Tone; icon: IconName }> = {
  broadcast: { tab: 'active', tone: 'warning', icon: 'radio-outline' },
  accepted: { tab: 'active', tone: 'info', icon: 'checkmark-circle-outline' },
  picked_up: { tab: 'active', tone: 'accent', icon: 'cube-outline' },
  in_transit: { tab: 'active', tone: 'primary', icon: 'navigate-outline' },
  delivered: { tab: 'delivered', tone: 'success', icon: 'checkmark-done' },
  cancelled: { tab: 'cancelled', tone: 'danger', icon: 'close-circle-outline' },
  expired: { tab: 'cancelled', tone: 'neutral', icon: 'hourglass-outline' },
};

export const VEHICLE_ICONS: Record<Vehicle, IconName> = {
  bike: 'bicycle-outline',
  car: 'car-outline',
  any: 'flash-outline',
};

export function isActiveStatus(status: OrderStatus): boolean {
  return STATUS_TRAITS[status].tab === 'active';
}

export function isCancellableStatus(status: OrderStatus): boolean {
  return status === 'broadcast' || status === 'accepted';
}

export function isWithCourier(status: OrderStatus): boolean {
  return status === 'picked_up' || status === 'in_transit';
}

export function formatOrderNumber(number: number): string {
  return `#${number}`;
}
