import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OrderDetail } from '@/api/generated';
import { Icon } from '@/components/Icon';
import type { MapMarker, MapPoint } from '@/services/map/mapService';
import { useServices } from '@/services/services';
import { SHADOWS } from '@/theme/metrics';
import { CoordinatesCover } from './CoordinatesCover';
import { buildPoint } from './mapPoints';

const SCREEN_FRACTION = 0.34;
const HEADER_HEIGHT = 64;
const MARKER_CLEARANCE = 28;
/** The height at the bottom that the rounded top of the content covers. */
const MAP_OVERLAP = 24;

const PICKUP_MARKER = (
  <View
    style={SHADOWS.raised}
    className="h-9 w-9 items-center justify-center rounded-full bg-surface-elevated"
  >
    <Icon name="storefront" size={17} />
  </View>
);
const DROP_OFF_MARKER = (
  <View
    style={SHADOWS.raised}
    className="h-9 w-9 items-center justify-center rounded-full border-[3px] border-surface bg-foreground"
  >
    <Icon name="home" size={15} color="surface" />
  </View>
);

function CourierMarker({ isBike }: { isBike: boolean }): ReactNode {
  return (
    <View className="h-16 w-16 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-primary opacity-25" />
      <View className="h-touch w-touch items-center justify-center rounded-full border-[3px] border-surface bg-primary">
        <Icon name={isBike ? 'bicycle' : 'car'} color="on-primary" />
      </View>
    </View>
  );
}

function listMarkers(order: OrderDetail, position: MapPoint): MapMarker[] {
  const candidates = [
    { id: 'pickup', point: buildPoint(order.pickup.lat, order.pickup.lng), view: PICKUP_MARKER },
    { id: 'dropOff', point: buildPoint(order.drop_lat, order.drop_lng), view: DROP_OFF_MARKER },
    { id: 'courier', point: position, view: <CourierMarker isBike={order.vehicle === 'bike'} /> },
  ];
  return candidates.flatMap(({ point, ...marker }) => (point ? { ...marker, point } : []));
}

export function CourierMap({
  order,
  position,
}: {
  order: OrderDetail;
  position: MapPoint;
}): ReactNode {
  const { t } = useTranslation();
  const { map } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);
  const headerBottom = insets.top + HEADER_HEIGHT;

  return (
    <View style={{ height: insets.top + height * SCREEN_FRACTION, marginBottom: -MAP_OVERLAP }}>
      {map && (
        <View role="img" aria-label={t('map.courier')} className="flex-1">
          <map.RouteMap
            markers={listMarkers(order, position)}
            padding={{
              top: headerBottom + MARKER_CLEARANCE,
              bottom: MAP_OVERLAP + MARKER_CLEARANCE,
              horizontal: 2 * MARKER_CLEARANCE,
            }}
            onLoad={() => setIsLoaded(true)}
          />
        </View>
      )}
      {!isLoaded && (
        <CoordinatesCover
          point={position}
          message={t('map.courierWithoutMap')}
          paddingTop={headerBottom - MAP_OVERLAP}
        />
      )}
    </View>
  );
}
