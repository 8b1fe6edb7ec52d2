import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { PhoneField } from '@/components/form/typedFields';
import { AddressFields } from '@/features/addresses/AddressFields';
import { useCustomerForm } from '@/features/customers/customerForm';
import type { ScreenProps } from '@/navigation/routes';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactNode {
  const { t } = useTranslation();
  const customer = route.params?.customer;
  const { form, submission } = useCustomerForm(customer);
  return (
    <FormScreen
      title={customer ? t('customers.edit') : t('customers.new')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <TextField
        control={form.control}
        name="name"
        nextName="phone"
        label={t('customers.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField
        control={form.control}
        name="phone"
        nextName="area"
        label={t('customers.mobile')}
      />
      <AddressFields />
    </FormScreen>
  );
}
