import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { formatAddress } from '@/features/addresses/formatAddress';
import { joinParts } from '@/i18n/i18n';
import { formatPhoneNumber } from '@/utils/phoneNumbers';
import type { RecipientValues } from './orderSchema';

type Props = { values: RecipientValues; onEdit: () => void };

export function RecipientSummary({ values, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="location-outline"
      title={joinParts([values.customer_name, formatPhoneNumber(values.customer_phone)])}
      subtitle={joinParts([formatAddress(values), values.notes])}
      trailing={<LinkButton label={t('common.edit')} onPress={onEdit} />}
    />
  );
}
