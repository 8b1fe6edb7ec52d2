import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickupLocationResponse } from '@/api/generated';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { formatAddress } from '@/features/addresses/formatAddress';
import { PickupRow } from '@/features/pickups/PickupRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinParts } from '@/i18n/i18n';
import { useIsOwner } from '@/store/signInState';
import type { OrderValues } from './orderSchema';

export function PickupChoice({ locations }: { locations: PickupLocationResponse[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const sheet = useDisclosure();
  const { control, resetField } = useFormContext<OrderValues>();
  const { value: pickupId, onChange } = useController({ control, name: 'pickup_id' }).field;
  const pickup = locations.find(({ id }) => id === pickupId) ?? locations[0];
  const openLocationForm = (): void => navigation.navigate('PickupLocationForm');

  // The order names the location on screen, even if another phone changes the default meanwhile.
  useEffect(() => {
    if (pickup && pickup.id !== pickupId) resetField('pickup_id', { defaultValue: pickup.id });
  }, [pickup, pickupId, resetField]);

  function selectLocation(id: string): void {
    onChange(id);
    sheet.close();
  }

  if (!pickup) {
    return (
      <ListRow
        icon="storefront-outline"
        tone="warning"
        title={isOwner ? t('pickups.addFirst') : t('pickups.askOwner')}
        subtitle={t('pickups.purpose')}
        onPress={isOwner ? openLocationForm : undefined}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="storefront-outline"
        tone="neutral"
        title={pickup.label}
        subtitle={joinParts([t('newOrder.pickup'), formatAddress(pickup, ['block'])])}
        trailing={<LinkButton label={t('common.change')} onPress={sheet.open} />}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={t('newOrder.pickUpFrom')}
          onClose={sheet.close}
          actions={[isOwner && { label: t('pickups.add'), icon: 'add', onPress: openLocationForm }]}
        >
          <RowGroup>
            {locations.map((location) => (
              <PickupRow
                key={location.id}
                location={location}
                onPress={() => selectLocation(location.id)}
              />
            ))}
          </RowGroup>
        </ActionSheet>
      )}
    </>
  );
}
