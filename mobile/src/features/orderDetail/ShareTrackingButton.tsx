import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/services';
import { useSignInState } from '@/store/signInState';

export function ShareTrackingButton({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useSignInState((state) => state.account?.membership?.business.name);
  const greeting = t('orderDetail.shareMessage', { customer: order.customer_name, business });
  // The link has its own line, clear of the direction marks around interpolated values.
  const action = useAction(() => sharing.shareText(`${greeting}\n${order.tracking_url}`));
  return <IconButton icon="share-outline" label={t('orderDetail.share')} onPress={action.mutate} />;
}
