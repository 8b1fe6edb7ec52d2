import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { i18n } from '@/i18n/i18n';
import { formatPhoneNumber } from '@/utils/phoneNumbers';
import { IconButton } from './IconButton';
import { showFailureToast } from './toasts';

export function dialPhoneNumber(phone: string): void {
  // openURL rejects on a device that has no dialer, such as a tablet.
  openURL(`tel:${phone}`).catch(() =>
    showFailureToast(i18n.t('common.callFailed', { phone: formatPhoneNumber(phone) })),
  );
}

export function CallButton({ label, phone }: { label: string; phone: string }): ReactNode {
  return (
    <IconButton icon="call" tone="success" label={label} onPress={() => dialPhoneNumber(phone)} />
  );
}
