import type { ReactNode } from 'react';
import type { CustomerResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { formatAddress } from '@/features/addresses/formatAddress';
import { joinParts } from '@/i18n/i18n';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

type Props = {
  customer: Pick<CustomerResponse, 'name' | 'phone' | 'area' | 'block'>;
  onPress?: () => void;
};

export function CustomerRow({ customer, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinParts([formatPhoneNumber(customer.phone), formatAddress(customer, ['block'])])}
      onPress={onPress}
    />
  );
}
