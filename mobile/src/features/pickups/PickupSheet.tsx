import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deletePickupLocation,
  updatePickupLocation,
  type PickupLocationResponse,
} from '@/api/generated';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { showSuccessToast } from '@/components/toasts';
import { useAction } from '@/hooks/useAction';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { refreshPickupLocations } from './pickupQueries';
import { PickupRow } from './PickupRow';

type Props = { location: PickupLocationResponse; onClose: () => void };

export function PickupSheet({ location, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, ...fields } = location;

  const makeDefault = useAction(async () => {
    await updatePickupLocation(id, { ...fields, is_default: true });
    await refreshPickupLocations();
    showSuccessToast(t('pickups.saved'));
  });
  const deletion = useDestructiveAction(
    {
      icon: 'trash-outline',
      title: t('common.deleteTitle', { name: location.label }),
      message: t('pickups.deleteMessage'),
      confirmLabel: t('pickups.delete'),
    },
    async () => {
      await deletePickupLocation(id);
      await refreshPickupLocations();
      showSuccessToast(t('pickups.deleted'));
    },
  );

  return (
    <ActionSheet
      onClose={onClose}
      actions={[
        {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('PickupLocationForm', { location }),
        },
        !location.is_default && {
          label: t('pickups.makeDefault'),
          icon: 'star-outline',
          onPress: makeDefault.mutate,
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          variant: 'danger',
          onPress: deletion.requestAction,
        },
      ]}
    >
      <PickupRow location={location} />
    </ActionSheet>
  );
}
