import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { TabScreen } from '@/components/layout/TabScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { ExportButton } from '@/features/reports/ExportButton';
import { BalanceCard } from '@/features/wallet/BalanceCard';
import { useWallet } from '@/features/wallet/walletQueries';
import { WalletStatement } from '@/features/wallet/WalletStatement';
import { useIsOwner } from '@/store/signInState';
import { getCurrentMonth } from '@/utils/kuwaitTime';

function WalletSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBar className="h-40 rounded-card" />
      <SkeletonBar className="h-40 rounded-card" />
    </Skeleton>
  );
}

export function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const wallet = useWallet();
  const [month, setMonth] = useState(getCurrentMonth);

  return (
    <TabScreen
      title={t('wallet.title')}
      headerActions={
        isOwner && (
          <>
            <IconButton
              icon="cash-outline"
              label={t('reports.cash')}
              onPress={() => navigation.navigate('CashReport')}
            />
            <ExportButton month={month} />
          </>
        )
      }
    >
      {!wallet.data && (
        <ScreenBody>
          <QueryFallback query={wallet} skeleton={<WalletSkeleton />} />
        </ScreenBody>
      )}
      {wallet.data && isOwner && (
        <WalletStatement wallet={wallet.data} month={month} onChangeMonth={setMonth} />
      )}
      {wallet.data && !isOwner && (
        <ScreenBody isRefreshable>
          <BalanceCard wallet={wallet.data} />
          <EmptyView
            icon="wallet"
            title={t('wallet.askOwner')}
            message={t('wallet.staffMessage')}
          />
        </ScreenBody>
      )}
    </TabScreen>
  );
}
