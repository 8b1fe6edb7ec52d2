import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickupLocationResponse } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackScreen } from '@/components/layout/StackScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { usePickupLocations } from '@/features/pickups/pickupQueries';
import { PickupRow } from '@/features/pickups/PickupRow';
import { PickupSheet } from '@/features/pickups/PickupSheet';
import type { ScreenProps } from '@/navigation/routes';

export function PickupLocationsScreen({ navigation }: ScreenProps<'PickupLocations'>): ReactNode {
  const { t } = useTranslation();
  const locations = usePickupLocations();
  const [openLocation, setOpenLocation] = useState<PickupLocationResponse>();
  return (
    <StackScreen title={t('pickups.title')}>
      <ScreenBody isRefreshable>
        {!locations.data && <QueryFallback query={locations} />}
        {locations.data?.length === 0 && (
          <EmptyView
            icon="storefront"
            title={t('pickups.emptyTitle')}
            message={t('pickups.emptyMessage')}
          />
        )}
        <RowGroup>
          {locations.data?.map((location) => (
            <PickupRow
              key={location.id}
              location={location}
              onPress={() => setOpenLocation(location)}
            />
          ))}
        </RowGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('pickups.add')}
          icon="add"
          onPress={() => navigation.navigate('PickupLocationForm')}
        />
      </ScreenFooter>
      {openLocation && (
        <PickupSheet location={openLocation} onClose={() => setOpenLocation(undefined)} />
      )}
    </StackScreen>
  );
}
