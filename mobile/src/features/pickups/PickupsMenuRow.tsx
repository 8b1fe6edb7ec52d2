import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { usePickupLocations } from './pickupQueries';

export function PickupsMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePickupLocations().data?.length;
  return (
    <ListRow
      icon="storefront-outline"
      title={t('pickups.title')}
      subtitle={count ? t('pickups.savedCount', { count }) : t('pickups.purpose')}
      onPress={() => navigation.navigate('PickupLocations')}
    />
  );
}
