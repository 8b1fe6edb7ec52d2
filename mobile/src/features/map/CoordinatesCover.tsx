import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { isolateText } from '@/i18n/i18n';
import type { MapPoint } from '@/services/map/mapService';
import { usePalette } from '@/theme/colors';

// Five decimals resolve about one meter.
const DECIMAL_COUNT = 5;
const MAIN_ROADS = 'M-10 70Q200 190 400 90M-10 270Q200 380 400 290M130-10L70 400M270-10l60 410';
const SIDE_STREETS =
  'M-10 0Q200 100 400 10M-10 170Q200 290 400 190M60-10l-70 310M200-10v410M340-10l60 260';

export function formatCoordinates({ lat, lng }: MapPoint): string {
  return isolateText(`${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`);
}

type Props = { point: MapPoint; message: string; paddingTop?: number };

/** Covers a map until its tiles have loaded. Android reports no failure, so it may stay. */
export function CoordinatesCover({ point, message, paddingTop }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="absolute inset-0 justify-center bg-primary-container px-4"
      style={{ paddingTop }}
    >
      <View aria-hidden className="absolute inset-0 opacity-60">
        <Svg width="100%" height="100%" viewBox="0 0 390 390" preserveAspectRatio="xMidYMid slice">
          <G fill="none" stroke={palette.surface}>
            <Path d={MAIN_ROADS} strokeWidth={9} />
            <Path d={SIDE_STREETS} strokeWidth={3} />
          </G>
        </Svg>
      </View>
      <RowGroup>
        <ListRow icon="map-outline" title={formatCoordinates(point)} subtitle={message} />
      </RowGroup>
    </View>
  );
}
