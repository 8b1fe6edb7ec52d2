import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Amount } from '@/components/Amount';
import { GradientCard } from '@/components/GradientCard';
import { LabeledValue } from '@/components/LabeledValue';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useWallet } from '@/features/wallet/walletQueries';
import { formatKwd } from '@/utils/money';
import { useDailySummary } from './orderQueries';

// Below this width, in points at the default font scale, the currency would force a second row.
const MIN_WIDTH_WITH_CURRENCY = 375;

function TodayAmount({ kwd }: { kwd: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_WITH_CURRENCY) {
    return <Amount kwd={kwd} variant="heading" color="on-primary" />;
  }
  return (
    <Text variant="heading" color="on-primary">
      {formatKwd(kwd)}
    </Text>
  );
}

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const summary = useDailySummary();
  const wallet = useWallet();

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
        <TodayAmount kwd={wallet.data.available_kwd} />
      </LabeledValue>
      <LabeledValue label={t('orders.deliveredToday')} color="on-primary">
        <Text variant="heading" color="on-primary">
          {summary.data.delivered_today_count}
        </Text>
      </LabeledValue>
      <LabeledValue label={t('orders.cashToday')} color="on-primary">
        <TodayAmount kwd={summary.data.cash_today_kwd} />
      </LabeledValue>
    </GradientCard>
  );
}
