import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerResponse } from '@/api/generated';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SearchField } from '@/components/form/SearchField';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useCustomers } from '@/features/customers/customerQueries';
import { CustomerRow } from '@/features/customers/CustomerRow';
import { useSearchTerm } from '@/hooks/useSearchTerm';

const RECENT_CUSTOMER_COUNT = 3;
const SEARCH_RESULT_COUNT = 8;

type Props = {
  onSelect: (customer: CustomerResponse) => void;
  /** `searchText` starts the new customer's name or phone. */
  onEnterNew: (searchText: string) => void;
};

export function CustomerChooser({ onSelect, onEnterNew }: Props): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const query = useCustomers(searchTerm);
  const rowCount = searchTerm ? SEARCH_RESULT_COUNT : RECENT_CUSTOMER_COUNT;
  const customers = query.data?.pages[0]?.items.slice(0, rowCount);
  const hasNoMatch = searchTerm !== '' && customers?.length === 0;

  return (
    <>
      <FieldFrame
        label={t('newOrder.customer')}
        error={query.isError || query.isPaused ? t('newOrder.searchFailed') : undefined}
      >
        <SearchField label={t('customers.search')} value={searchText} onChange={setSearchText} />
      </FieldFrame>
      <RowGroup>
        {customers?.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={() => onSelect(customer)} />
        ))}
        <ListRow
          icon="person-add-outline"
          tone="success"
          title={t('customers.new')}
          subtitle={hasNoMatch ? t('newOrder.noCustomerMatch', { searchTerm }) : undefined}
          onPress={() => onEnterNew(searchText)}
        />
      </RowGroup>
    </>
  );
}
