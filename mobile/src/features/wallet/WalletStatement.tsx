import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WalletResponse } from '@/api/generated';
import { DayGroupedRow } from '@/components/DayGroupedRow';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { formatMonth } from '@/utils/kuwaitTime';
import { BalanceCard } from './BalanceCard';
import { SpendCard } from './SpendCard';
import { TransactionRow } from './TransactionRow';
import { useTransactions } from './walletQueries';

type Props = { wallet: WalletResponse; month: string; onChangeMonth: (month: string) => void };

/** The owner's view: the balance, then one month's spend and transactions. */
export function WalletStatement({ wallet, month, onChangeMonth }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useTransactions(month)}
      header={
        <View className="gap-3">
          <BalanceCard wallet={wallet} />
          <SpendCard month={month} onChangeMonth={onChangeMonth} />
        </View>
      }
      renderItem={(transaction, neighbors) => (
        <DayGroupedRow at={transaction.at} {...neighbors}>
          <TransactionRow transaction={transaction} />
        </DayGroupedRow>
      )}
      emptyView={
        <EmptyView
          icon="receipt"
          title={t('wallet.emptyTitle', { month: formatMonth(month) })}
          message={t('wallet.emptyMessage')}
        />
      }
    />
  );
}
