import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { PhoneField } from '@/components/form/typedFields';
import { LinkButton } from '@/components/LinkButton';
import { SectionTitle } from '@/components/SectionTitle';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { AddressFields } from '@/features/addresses/AddressFields';
import { useCustomers } from '@/features/customers/customerQueries';
import { mobileNumber } from '@/utils/fieldSchemas';
import type { OrderValues } from './orderSchema';

function SaveCustomerSwitch(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderValues>();
  const { value, onChange } = useController({ control, name: 'save_customer' }).field;
  const phone = mobileNumber.safeParse(useWatch({ control, name: 'customer_phone' })).data;
  const matches = useCustomers(phone ?? '').data?.pages[0]?.items;
  const savedCustomer = matches?.find((customer) => customer.phone === phone);

  if (savedCustomer) {
    return (
      <Text variant="caption" className="px-0.5">
        {t('newOrder.alreadySaved', { name: savedCustomer.name })}
      </Text>
    );
  }
  return <SwitchRow title={t('newOrder.saveCustomer')} value={value} onChange={onChange} />;
}

/** `onSearch` is undefined when the business has no saved customer. */
export function RecipientFields({ onSearch }: { onSearch?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderValues>();

  return (
    <>
      {onSearch && (
        <View className="-my-2 flex-row items-center justify-between">
          <SectionTitle title={t('newOrder.customer')} />
          <LinkButton label={t('newOrder.savedCustomers')} onPress={onSearch} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <TextField
          control={control}
          name="customer_name"
          nextName="customer_phone"
          label={t('customers.name')}
          autoCapitalize="words"
          autoCorrect={false}
          className="flex-1 basis-40"
        />
        <PhoneField
          control={control}
          name="customer_phone"
          nextName="area"
          label={t('customers.mobile')}
          className="flex-1 basis-40"
        />
      </View>
      <AddressFields />
      <SaveCustomerSwitch />
    </>
  );
}
