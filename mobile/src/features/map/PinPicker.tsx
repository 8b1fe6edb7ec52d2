import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { FullScreenModal } from '@/components/layout/FullScreenModal';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Text } from '@/components/Text';
import type { MapPoint } from '@/services/map/mapService';
import { useServices } from '@/services/services';
import { CoordinatesCover } from './CoordinatesCover';

const PIN_SIZE = 48;

type Props = { initialCenter: MapPoint; onPick: (point: MapPoint) => void; onClose: () => void };

export function PinPicker({ initialCenter, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { map } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  // A ref, because the map reports its center on every frame of a pan.
  const centerRef = useRef(initialCenter);

  function confirmPin(): void {
    onPick(centerRef.current);
    onClose();
  }

  return (
    <FullScreenModal title={t('map.pin')} onClose={onClose}>
      <View className="flex-1">
        {map && (
          <map.PickerMap
            initialCenter={initialCenter}
            onCenterChange={(center) => {
              centerRef.current = center;
            }}
            onLoad={() => setIsLoaded(true)}
          />
        )}
        {isLoaded ? (
          // The padding puts the pin's tip, not its middle, on the center.
          <View
            className="pointer-events-none absolute inset-0 items-center justify-center"
            style={{ paddingBottom: PIN_SIZE }}
          >
            <Icon name="location" size={PIN_SIZE} color="primary-text" />
          </View>
        ) : (
          <CoordinatesCover point={initialCenter} message={t('map.pickerWithoutMap')} />
        )}
      </View>
      <ScreenFooter>
        {isLoaded ? (
          <>
            <Text variant="secondary" className="text-center">
              {t('map.pickerHint')}
            </Text>
            <Button label={t('map.useSpot')} icon="checkmark" onPress={confirmPin} />
          </>
        ) : (
          <Button label={t('map.backToAddress')} variant="tonal" onPress={onClose} />
        )}
      </ScreenFooter>
    </FullScreenModal>
  );
}
