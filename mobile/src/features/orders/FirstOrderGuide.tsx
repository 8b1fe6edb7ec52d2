import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { ParcelIllustration } from '@/components/illustrations/ParcelIllustration';
import { ListRow } from '@/components/ListRow';
import { MessageView } from '@/components/MessageView';
import { RowGroup } from '@/components/RowGroup';
import { getAreaName } from '@/features/addresses/kuwaitAreas';
import { usePickupLocations } from '@/features/pickups/pickupQueries';
import { openTopUpSheet } from '@/features/wallet/TopUpSheet';
import { useWallet } from '@/features/wallet/walletQueries';
import { joinParts } from '@/i18n/i18n';
import { useIsOwner } from '@/store/signInState';
import { convertToFils, convertToKwd, formatKwd } from '@/utils/money';
import { useFeeQuotes } from './feeQuotes';

const DONE_ROW_PROPS = { icon: 'checkmark', tone: 'success' } as const;

function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locations = usePickupLocations().data;
  const wallet = useWallet().data;
  const quotes = useFeeQuotes().data;
  if (!locations || !wallet || !quotes) return null;

  const [pickup] = locations;
  const lowestFeeFils = Math.min(...quotes.map((quote) => convertToFils(quote.fee_kwd)));
  return (
    <RowGroup title={t('orders.getReady')}>
      {pickup ? (
        <ListRow
          {...DONE_ROW_PROPS}
          title={t('pickups.addFirst')}
          subtitle={joinParts([pickup.label, getAreaName(pickup.area)], t('common.comma'))}
        />
      ) : (
        <ListRow
          icon="storefront-outline"
          title={t('pickups.addFirst')}
          subtitle={t('pickups.purpose')}
          onPress={() => navigation.navigate('PickupLocationForm')}
        />
      )}
      {convertToFils(wallet.available_kwd) >= lowestFeeFils ? (
        <ListRow
          {...DONE_ROW_PROPS}
          title={t('orders.topUpWallet')}
          subtitle={t('wallet.amountAvailable', { amount: formatKwd(wallet.available_kwd) })}
        />
      ) : (
        <ListRow
          icon="wallet-outline"
          title={t('orders.topUpWallet')}
          subtitle={t('orders.lowestFee', { amount: convertToKwd(lowestFeeFils) })}
          onPress={openTopUpSheet}
        />
      )}
    </RowGroup>
  );
}

/** What Orders shows until the business has sent its first order. */
export function FirstOrderGuide(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwner = useIsOwner();
  return (
    <View>
      <View className="px-4 py-3">
        <MessageView
          illustration={<ParcelIllustration />}
          title={t('orders.firstUseTitle')}
          message={t('orders.firstUseMessage')}
        >
          <Button
            label={t('orders.createFirst')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('NewOrder')}
            className="mx-3"
          />
        </MessageView>
      </View>
      {isOwner && <SetupChecklist />}
    </View>
  );
}
