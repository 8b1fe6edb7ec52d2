import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { useCustomers } from '@/features/customers/customerQueries';
import { OrderForm } from '@/features/newOrder/OrderForm';
import { buildNewOrderValues, buildRepeatedOrderValues } from '@/features/newOrder/orderSchema';
import { useFeeQuotes } from '@/features/orders/feeQuotes';
import { usePickupLocations } from '@/features/pickups/pickupQueries';
import { useWallet } from '@/features/wallet/walletQueries';
import type { ScreenProps } from '@/navigation/routes';

export function NewOrderScreen({ navigation, route }: ScreenProps<'NewOrder'>): ReactNode {
  const { t } = useTranslation();
  const { customer, repeatedOrder } = route.params ?? {};
  const locations = usePickupLocations();
  const quotes = useFeeQuotes();
  const wallet = useWallet();
  const customers = useCustomers('');

  if (!locations.data || !quotes.data || !wallet.data || !customers.data) {
    const blockedQuery = [locations, quotes, wallet, customers].find(
      (query) => !query.data && (query.isError || query.isPaused),
    );
    return (
      <StackScreen isModal title={t('newOrder.title')}>
        <ScreenBody>
          <QueryFallback query={blockedQuery ?? locations} />
        </ScreenBody>
      </StackScreen>
    );
  }
  return (
    <OrderForm
      initialValues={
        repeatedOrder ? buildRepeatedOrderValues(repeatedOrder) : buildNewOrderValues(customer)
      }
      locations={locations.data}
      quotes={quotes.data}
      availableKwd={wallet.data.available_kwd}
      hasCustomers={customers.data.pages.some((page) => page.items.length > 0)}
      onSent={(orderId) => navigation.replace('OrderDetail', { orderId })}
    />
  );
}
