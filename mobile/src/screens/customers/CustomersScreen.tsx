import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CustomerResponse } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyView, NoResultsView } from '@/components/EmptyView';
import { SearchField } from '@/components/form/SearchField';
import { TabScreen } from '@/components/layout/TabScreen';
import { PagedList } from '@/components/PagedList';
import { RowSegment } from '@/components/RowGroup';
import { useCustomers } from '@/features/customers/customerQueries';
import { CustomerRow } from '@/features/customers/CustomerRow';
import { CustomerSheet } from '@/features/customers/CustomerSheet';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import { useIsOwner } from '@/store/signInState';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [searchText, setSearchText] = useState('');
  const [openCustomer, setOpenCustomer] = useState<CustomerResponse>();
  const searchTerm = useSearchTerm(searchText);
  const customers = useCustomers(searchTerm);
  const hasNoCustomers = useCustomers('').data?.pages[0]?.items.length === 0;

  const addAction: ButtonProps | undefined = isOwner
    ? { label: t('customers.add'), icon: 'add', onPress: () => navigation.navigate('CustomerForm') }
    : undefined;

  return (
    <TabScreen
      title={t('customers.title')}
      headerActions={
        isOwner && (
          <Button
            label={t('customerImport.action')}
            icon="document-text-outline"
            variant="outlined"
            shape="compact"
            onPress={() => navigation.navigate('CustomerImport')}
          />
        )
      }
      floatingAction={hasNoCustomers ? undefined : addAction}
    >
      {(!hasNoCustomers || searchText !== '') && (
        <View className="px-4 pb-3">
          <SearchField label={t('customers.search')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <PagedList
        query={customers}
        renderItem={(customer, { previous, next }) => (
          <RowSegment isFirst={!previous} isLast={!next}>
            <CustomerRow customer={customer} onPress={() => setOpenCustomer(customer)} />
          </RowSegment>
        )}
        emptyView={
          searchTerm ? (
            <NoResultsView searchTerm={searchTerm} />
          ) : (
            <EmptyView
              icon="people"
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {openCustomer && (
        <CustomerSheet customer={openCustomer} onClose={() => setOpenCustomer(undefined)} />
      )}
    </TabScreen>
  );
}
