import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { createCustomer, updateCustomer, type CustomerResponse } from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { addressSchema, buildAddressValues } from '@/features/addresses/addressSchema';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { mobileNumber, requiredName } from '@/utils/fieldSchemas';
import { extractNationalNumber } from '@/utils/phoneNumbers';
import { refreshCustomers } from './customerQueries';

const customerSchema = addressSchema.extend({ name: requiredName, phone: mobileNumber });

type CustomerValues = z.input<typeof customerSchema>;

/** Edits `customer`, or creates one when it is undefined. */
export function useCustomerForm(
  customer?: CustomerResponse,
): ApiForm<CustomerValues, CustomerValues> {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  return useApiForm({
    schema: customerSchema,
    defaultValues: {
      name: customer?.name ?? '',
      phone: extractNationalNumber(customer?.phone ?? ''),
      ...buildAddressValues(customer),
    },
    async sendBody(body) {
      await (customer ? updateCustomer(customer.id, body) : createCustomer(body));
      await refreshCustomers();
    },
    onSuccess: () => closeWithToast(t('customers.saved')),
  });
}
