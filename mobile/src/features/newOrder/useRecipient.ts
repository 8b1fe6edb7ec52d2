import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import type { CustomerResponse, OrderInput } from '@/api/generated';
import { extractNationalNumber } from '@/utils/phoneNumbers';
import { buildRecipientValues, type OrderValues, type RecipientValues } from './orderSchema';

/** How the recipient appears: as a customer search, as one row, or as input fields. */
export type RecipientView = 'search' | 'summary' | 'fields';

export type Recipient = {
  view: RecipientView;
  showFields: () => void;
  showSearch: () => void;
  selectCustomer: (customer: CustomerResponse) => void;
  enterNewCustomer: (nameOrPhone: string) => void;
};

const REQUIRED_NAMES = ['customer_name', 'customer_phone', 'area', 'block', 'street'] as const;

export function useRecipient(
  form: UseFormReturn<OrderValues, unknown, OrderInput>,
  initialView: RecipientView,
): Recipient {
  const [view, setView] = useState(initialView);
  const { errors } = useFormState({ control: form.control });

  // An error must never be on a hidden field.
  if (view !== 'fields' && REQUIRED_NAMES.some((name) => errors[name])) setView('fields');

  function replaceRecipient(values: RecipientValues, nextView: RecipientView): void {
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    setView(nextView);
  }

  function enterNewCustomer(nameOrPhone: string): void {
    const digits = extractNationalNumber(nameOrPhone);
    const typedValue = /^\d+$/.test(digits)
      ? { customer_phone: digits }
      : { customer_name: nameOrPhone };
    replaceRecipient({ ...buildRecipientValues(), ...typedValue }, 'fields');
  }

  return {
    view,
    showFields: () => setView('fields'),
    showSearch: () => replaceRecipient(buildRecipientValues(), 'search'),
    selectCustomer: (customer) => replaceRecipient(buildRecipientValues(customer), 'summary'),
    enterNewCustomer,
  };
}
