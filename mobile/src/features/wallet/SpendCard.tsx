import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { LabeledValue } from '@/components/LabeledValue';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Text } from '@/components/Text';
import { formatMonth, getCurrentMonth, shiftMonth } from '@/utils/kuwaitTime';
import { SpendChart } from './SpendChart';
import { useMonthlySpend } from './walletQueries';

type Props = { month: string; onChangeMonth: (month: string) => void };

export function SpendCard({ month, onChangeMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const spend = useMonthlySpend(month).data;
  const label = spend?.delivery_count
    ? t('wallet.spentOn', { count: spend.delivery_count })
    : t('wallet.spent');
  return (
    <Card className="gap-2 py-3.5">
      <View className="flex-row items-center gap-2">
        <LabeledValue label={label} className="flex-1">
          {spend ? (
            <Amount kwd={spend.spend_kwd} variant="heading" />
          ) : (
            <Text variant="heading" color="foreground-muted">
              {t('common.noValue')}
            </Text>
          )}
        </LabeledValue>
        <PeriodStepper
          label={formatMonth(month)}
          isLatest={month === getCurrentMonth()}
          onStep={(step) => onChangeMonth(shiftMonth(month, step))}
        />
      </View>
      <SpendChart month={month} days={spend?.days ?? []} />
    </Card>
  );
}
