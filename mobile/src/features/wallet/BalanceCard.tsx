import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WalletResponse } from '@/api/generated';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { useIsOwner } from '@/store/signInState';
import { formatKwd } from '@/utils/money';
import { openTopUpSheet } from './TopUpSheet';

export function BalanceCard({ wallet }: { wallet: WalletResponse }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  return (
    <GradientCard className="gap-3 p-5">
      <View className="absolute -end-28 -top-28 h-56 w-56 rounded-full bg-on-primary opacity-15" />
      <LabeledValue label={t('wallet.available')} color="on-primary">
        <Amount kwd={wallet.available_kwd} variant="display" color="on-primary" />
      </LabeledValue>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <LabeledValue label={t('wallet.balance')} color="on-primary">
          <Text variant="strong" color="on-primary">
            {formatKwd(wallet.balance_kwd)}
          </Text>
        </LabeledValue>
        <LabeledValue label={t('wallet.held')} color="on-primary" className="grow">
          <Text variant="strong" color="on-primary">
            {formatKwd(wallet.held_kwd)}
          </Text>
        </LabeledValue>
        {isOwner && (
          <Button
            label={t('wallet.topUp')}
            icon="add"
            variant="inverse"
            shape="compact"
            onPress={openTopUpSheet}
          />
        )}
      </View>
    </GradientCard>
  );
}
