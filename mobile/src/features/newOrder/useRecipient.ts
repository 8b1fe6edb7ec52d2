import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerResponse, ParsedOrder } from '@/api/generated';
import { requestConfirmation } from '@/components/sheet/confirmation';
import { extractNationalNumber } from '@/utils/phoneNumbers';
import {
  buildCustomerValues,
  buildRecipientValues,
  recipientSchema,
  type OrderSubmission,
  type OrderValues,
} from './orderSchema';

/** How the recipient appears: as a customer search, as one row, or as input fields. */
type RecipientView = 'search' | 'summary' | 'fields';

type Recipient = {
  view: RecipientView;
  isPasted: boolean;
  showFields: () => void;
  showSearch: () => void;
  selectCustomer: (customer: CustomerResponse) => void;
  enterNewCustomer: (nameOrPhone: string) => void;
  applyParsedOrder: (parsedOrder: ParsedOrder) => void;
};

const RECIPIENT_NAMES = recipientSchema.keyof().options;

export function useRecipient(
  form: UseFormReturn<OrderValues, unknown, OrderSubmission>,
  initialView: RecipientView,
): Recipient {
  const { t } = useTranslation();
  const [view, setView] = useState(initialView);
  const [isPasted, setIsPasted] = useState(false);
  const { errors } = useFormState({ control: form.control });

  // An error must never be on a hidden field.
  if (view !== 'fields' && RECIPIENT_NAMES.some((name) => errors[name])) setView('fields');

  function replaceValues(values: Partial<OrderValues>, nextView: RecipientView): void {
    form.reset(
      { ...form.getValues(), ...values },
      { keepDefaultValues: true, keepFieldsRef: true },
    );
    setView(nextView);
    setIsPasted(false);
  }

  function confirmReplacement(replaceRecipient: () => void): void {
    const hasInput = form.getValues(RECIPIENT_NAMES).some(Boolean);
    if (!hasInput) return replaceRecipient();
    requestConfirmation({
      icon: 'people-outline',
      title: t('newOrder.replaceCustomerTitle'),
      message: t('newOrder.replaceCustomerMessage'),
      confirmLabel: t('newOrder.replaceCustomer'),
      cancelLabel: t('common.keepEditing'),
      onConfirm() {
        // Both belong to the previous recipient.
        form.setValue('cod_kwd', '');
        form.setValue('external_reference', null);
        replaceRecipient();
      },
    });
  }

  function enterNewCustomer(nameOrPhone: string): void {
    const digits = extractNationalNumber(nameOrPhone);
    const typedValue = /^\d+$/.test(digits)
      ? { customer_phone: digits }
      : { customer_name: nameOrPhone };
    replaceValues({ ...buildCustomerValues(), ...typedValue }, 'fields');
  }

  function fillFromMessage(parsedOrder: ParsedOrder): void {
    const values = {
      ...buildRecipientValues(parsedOrder),
      cod_kwd: parsedOrder.cod_kwd ?? form.getValues('cod_kwd'),
    };
    replaceValues(values, parsedOrder.customer_id ? 'summary' : 'fields');
    setIsPasted(true);
    void form.trigger();
  }

  return {
    view,
    isPasted,
    showFields: () => setView('fields'),
    showSearch: () => confirmReplacement(() => replaceValues(buildCustomerValues(), 'search')),
    selectCustomer: (customer) => replaceValues(buildCustomerValues(customer), 'summary'),
    enterNewCustomer,
    applyParsedOrder: (parsedOrder) => confirmReplacement(() => fillFromMessage(parsedOrder)),
  };
}
