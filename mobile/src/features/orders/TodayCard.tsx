import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Amount } from '@/components/Amount';
import { GradientCard } from '@/components/GradientCard';
import { LabeledValue } from '@/components/LabeledValue';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useWallet } from '@/features/wallet/walletQueries';
import { useDailySummary } from './orderQueries';

// The width, in points at the default font scale, that three large figures need.
const MIN_LARGE_FIGURE_WIDTH = 360;

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useDailySummary();
  const wallet = useWallet();
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale < MIN_LARGE_FIGURE_WIDTH ? 'label' : 'heading';

  if (!summary.data || !wallet.data) {
    if (summary.isError || wallet.isError) return null;
    return (
      <Skeleton>
        <SkeletonBar className="h-[74px] rounded-card" />
      </Skeleton>
    );
  }
  return (
    <GradientCard className="flex-row flex-wrap justify-between gap-1 px-4 py-3">
      <LabeledValue label={t('wallet.available')} color="on-primary">
        <Amount kwd={wallet.data.available_kwd} variant={variant} color="on-primary" />
      </LabeledValue>
      <LabeledValue label={t('orders.deliveredToday')} color="on-primary">
        <Text variant={variant} color="on-primary">
          {summary.data.delivered_today_count}
        </Text>
      </LabeledValue>
      <LabeledValue label={t('orders.cashToday')} color="on-primary">
        <Amount kwd={summary.data.cash_today_kwd} variant={variant} color="on-primary" />
      </LabeledValue>
    </GradientCard>
  );
}
