import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeeQuote, PickupLocationResponse } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { RowGroup } from '@/components/RowGroup';
import { CustomerChooser } from './CustomerChooser';
import { OrderFooter } from './OrderFooter';
import type { OrderValues } from './orderSchema';
import { PackageFields } from './PackageFields';
import { PasteButton } from './PasteButton';
import { PickupChoice } from './PickupChoice';
import { RecipientFields } from './RecipientFields';
import { RecipientSummary } from './RecipientSummary';
import { useOrderForm } from './useOrderForm';
import { useRecipient } from './useRecipient';

type Props = {
  initialValues: OrderValues;
  locations: PickupLocationResponse[];
  quotes: FeeQuote[];
  availableKwd: string;
  hasCustomers: boolean;
  onSent: (orderId: string) => void;
};

export function OrderForm({
  initialValues,
  locations,
  quotes,
  availableKwd,
  hasCustomers,
  onSent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useOrderForm(initialValues, onSent);
  const emptyView = hasCustomers ? 'search' : 'fields';
  const recipient = useRecipient(form, initialValues.customer_phone ? 'summary' : emptyView);

  return (
    <FormScreen
      isModal
      title={t('newOrder.title')}
      headerAction={<PasteButton onParsed={recipient.applyParsedOrder} />}
      form={form}
      submission={submission}
      footer={
        <OrderFooter
          submission={submission}
          quotes={quotes}
          availableKwd={availableKwd}
          hasPickup={locations.length > 0}
        />
      }
    >
      {recipient.isPasted && (
        <Banner tone="info" icon="clipboard-outline" message={t('newOrder.pasted')} />
      )}
      <RowGroup>
        <PickupChoice locations={locations} />
        {recipient.view === 'summary' && (
          <RecipientSummary values={form.getValues()} onEdit={recipient.showFields} />
        )}
      </RowGroup>
      {recipient.view === 'search' && (
        <CustomerChooser
          onSelect={recipient.selectCustomer}
          onEnterNew={recipient.enterNewCustomer}
        />
      )}
      {recipient.view === 'fields' && (
        <RecipientFields onSearch={hasCustomers ? recipient.showSearch : undefined} />
      )}
      <PackageFields quotes={quotes} />
    </FormScreen>
  );
}
