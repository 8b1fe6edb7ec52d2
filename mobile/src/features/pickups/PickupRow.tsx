import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickupLocationResponse } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { formatAddress } from '@/features/addresses/formatAddress';

type Props = { location: PickupLocationResponse; onPress?: () => void };

export function PickupRow({ location, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="storefront-outline"
      title={location.label}
      subtitle={formatAddress(location)}
      trailing={
        location.is_default ? (
          <Chip label={t('pickups.default')} icon="star" tone="primary" />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
