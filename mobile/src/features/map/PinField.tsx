import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { InputButton } from '@/components/form/InputButton';
import { ListRow } from '@/components/ListRow';
import type { AddressValues } from '@/features/addresses/addressSchema';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MapPoint } from '@/services/map/mapService';
import { formatCoordinates } from './CoordinatesCover';
import { buildPoint, getAreaCenter } from './mapPoints';
import { PinPicker } from './PinPicker';

export function PinField(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<AddressValues>();
  const [areaId, lat, lng] = useWatch({ control, name: ['area', 'lat', 'lng'] });
  const picker = useDisclosure();
  const pin = buildPoint(lat, lng);

  function setPin(point: MapPoint | null): void {
    setValue('lat', point?.lat ?? null, { shouldDirty: true });
    setValue('lng', point?.lng ?? null, { shouldDirty: true });
  }

  return (
    <Card className="flex-row items-center py-0">
      <View className="flex-1">
        <ListRow
          icon={pin ? 'location' : 'map-outline'}
          tone={pin ? 'success' : 'neutral'}
          title={t('map.pin')}
          subtitle={pin ? formatCoordinates(pin) : t('map.pinHint')}
          trailing={pin ? null : undefined}
          onPress={picker.open}
        />
      </View>
      {pin && (
        <InputButton icon="close-circle" label={t('map.removePin')} onPress={() => setPin(null)} />
      )}
      {picker.isOpen && (
        <PinPicker
          initialCenter={pin ?? getAreaCenter(areaId)}
          onPick={setPin}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}
