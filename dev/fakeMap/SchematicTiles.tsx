import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { useIsDarkTheme } from '@/theme/colors';
import type { ScreenPoint } from './projection';

const DAY_COLORS = { land: '#EEECF4', road: '#FFFFFF', park: '#DAECD9', sea: '#CFE2F8' };
const NIGHT_COLORS = { land: '#1A1929', road: '#2E2C46', park: '#162A22', sea: '#101C36' };

const EXTENT = 3_000;

function buildGridPath(columnWidth: number, rowHeight: number): string {
  const lines = [];
  for (let x = -EXTENT; x < EXTENT; x += columnWidth) lines.push(`M${x} ${-EXTENT}V${EXTENT}`);
  for (let y = -EXTENT; y < EXTENT; y += rowHeight) lines.push(`M${-EXTENT} ${y}H${EXTENT}`);
  return lines.join('');
}

const STREETS = buildGridPath(50, 30);
const MAIN_ROADS = buildGridPath(150, 120);

/** An invented neighborhood by the sea. It shows movement, not Kuwait's real streets. */
export function SchematicTiles({ offset = { x: 0, y: 0 } }: { offset?: ScreenPoint }): ReactNode {
  const colors = useIsDarkTheme() ? NIGHT_COLORS : DAY_COLORS;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={colors.land} />
      <G transform={`translate(${offset.x} ${offset.y})`}>
        <G transform="rotate(18)">
          <Path d="M50 120h100v60H50zM350 390h100v90H350zM250 600h50v90h-50z" fill={colors.park} />
          <Path d={STREETS} stroke={colors.road} strokeWidth={3} />
          <Path d={MAIN_ROADS} stroke={colors.road} strokeWidth={8} />
        </G>
        <Path
          d={`M${-EXTENT} ${-EXTENT}L150 0Q205 64 290 62T420 130L${EXTENT} ${EXTENT}V${-EXTENT}z`}
          fill={colors.sea}
        />
      </G>
    </Svg>
  );
}
