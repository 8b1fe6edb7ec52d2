import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@/api/generated';
import { CallButton } from '@/components/CallButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { joinParts } from '@/i18n/i18n';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

export function DriverCard({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { company_name, driver_name, driver_phone } = order;
  if (!company_name) return null;

  const subtitle =
    driver_name || driver_phone
      ? joinParts([driver_name && company_name, driver_phone && formatPhoneNumber(driver_phone)])
      : t('orderDetail.noDriver');
  return (
    <RowGroup>
      <ListRow
        icon={driver_name ? 'person' : 'business'}
        title={driver_name ?? company_name}
        subtitle={subtitle}
        trailing={
          driver_phone !== null && (
            <CallButton label={t('orderDetail.callDriver')} phone={driver_phone} />
          )
        }
      />
    </RowGroup>
  );
}
