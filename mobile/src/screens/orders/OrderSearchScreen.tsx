import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoResultsView } from '@/components/EmptyView';
import { SearchField } from '@/components/form/SearchField';
import { StackScreen } from '@/components/layout/StackScreen';
import { OrderList } from '@/features/orders/OrderList';
import { useOrderSearch } from '@/features/orders/orderQueries';
import { useSearchTerm } from '@/hooks/useSearchTerm';

export function OrderSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const orders = useOrderSearch(searchTerm);
  return (
    <StackScreen title={t('orders.search')}>
      <View className="px-4 pb-3">
        <SearchField
          autoFocus
          label={t('orders.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <OrderList query={orders} emptyView={<NoResultsView searchTerm={searchTerm} />} />
    </StackScreen>
  );
}
