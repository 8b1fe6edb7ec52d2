import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { isolateText } from '@/i18n/i18n';
import type { MapPoint } from '@/services/map/mapService';

// Five decimals resolve about one meter.
const DECIMAL_COUNT = 5;

export function formatCoordinates({ lat, lng }: MapPoint): string {
  return isolateText(`${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`);
}

type Props = { point: MapPoint; message: string; paddingTop?: number };

/** Covers a map until its tiles have loaded. Android reports no failure, so it may stay. */
export function CoordinatesCover({ point, message, paddingTop }: Props): ReactNode {
  return (
    <View
      className="absolute inset-0 justify-center bg-primary-container px-4"
      style={{ paddingTop }}
    >
      <RowGroup>
        <ListRow icon="map-outline" title={formatCoordinates(point)} subtitle={message} />
      </RowGroup>
    </View>
  );
}
