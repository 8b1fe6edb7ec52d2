import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connectivity';
import { deleteCustomer, type CustomerResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { CallButton } from '@/components/CallButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { showSuccessToast } from '@/components/toasts';
import { formatAddress } from '@/features/addresses/formatAddress';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { isolateText } from '@/i18n/i18n';
import { useIsOwner } from '@/store/signInState';
import { formatPhoneNumber } from '@/utils/phoneNumbers';
import { refreshCustomers } from './customerQueries';

type Props = { customer: CustomerResponse; onClose: () => void };

export function CustomerSheet({ customer, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();

  const deletion = useDestructiveAction(
    {
      icon: 'trash-outline',
      title: t('common.deleteTitle', { name: customer.name }),
      message: t('customers.deleteMessage'),
      confirmLabel: t('customers.delete'),
    },
    async () => {
      await deleteCustomer(customer.id);
      await refreshCustomers();
      showSuccessToast(t('customers.deleted'));
    },
  );

  return (
    <ActionSheet
      onClose={onClose}
      actions={[
        {
          label: t('newOrder.title'),
          icon: 'add',
          variant: 'primary',
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('NewOrder', { customer }),
        },
        isOwner && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CustomerForm', { customer }),
        },
        isOwner && {
          label: t('common.delete'),
          icon: 'trash-outline',
          variant: 'danger',
          onPress: deletion.requestAction,
        },
      ]}
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={isolateText(formatPhoneNumber(customer.phone))}
          trailing={<CallButton label={t('orderDetail.callCustomer')} phone={customer.phone} />}
        />
        <ListRow
          icon="location-outline"
          tone="neutral"
          title={formatAddress(customer)}
          subtitle={customer.notes}
        />
      </RowGroup>
    </ActionSheet>
  );
}
