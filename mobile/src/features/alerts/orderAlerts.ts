import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';
import type { OrderEvent } from '@/api/generated';
import { getAreaName } from '@/features/addresses/kuwaitAreas';
import { formatOrderNumber } from '@/features/orders/orderStatus';
import { i18n, joinParts } from '@/i18n/i18n';
import type { OrderNotification } from '@/services/push/pushService';
import type { Services } from '@/services/services';
import { useDeviceSettings } from '@/store/deviceSettings';

const MAX_SEPARATE_NOTIFICATIONS = 3;

type AlertContent = Omit<OrderNotification, 'hasSound'>;

let stopAlerts: (() => void) | undefined;
let latestAlerts = Promise.resolve();

export function describeEvent({ status, order }: OrderEvent): AlertContent {
  return {
    title: i18n.t(`alerts.titles.${status}`, { number: formatOrderNumber(order.number) }),
    body: joinParts([order.customer_name, getAreaName(order.area)]),
    orderId: order.id,
  };
}

function describeEvents(events: OrderEvent[]): AlertContent[] {
  if (events.length <= MAX_SEPARATE_NOTIFICATIONS) return events.map(describeEvent);
  const title = i18n.t('alerts.summaryTitle', { count: events.length });
  return [{ title, body: i18n.t('alerts.summaryBody'), orderId: null }];
}

async function presentAlerts({ push, alertSound }: Services, events: OrderEvent[]): Promise<void> {
  const { isSoundOn } = useDeviceSettings.getState();
  const isForeground = AppState.currentState !== 'background';
  const contents = describeEvents(events);
  if (isForeground) {
    AccessibilityInfo.announceForAccessibility(joinParts(contents.map(({ title }) => title)));
    void impactAsync();
    if (isSoundOn) void alertSound.playSound();
  }
  for (const content of contents) {
    await push.showNotification({ ...content, hasSound: isSoundOn && !isForeground });
  }
}

/** Keeps one subscription per process, whether a screen or the background task started it. */
export function startOrderAlerts(services: Services): void {
  stopAlerts?.();
  stopAlerts = services.push.onMessage(({ events }) => {
    latestAlerts = presentAlerts(services, events);
  });
}

export function waitForAlerts(): Promise<void> {
  return latestAlerts;
}
