import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { useIsDarkTheme, usePalette } from '@/theme/colors';

const DAY_COLORS = {
  skyTop: '#E4DFFF',
  skyBottom: '#FBF3F4',
  sun: '#FDE5BC',
  farBuildings: '#D3CBFA',
  nearBuildings: '#BDB2F6',
  van: '#4A39D2',
};
const NIGHT_COLORS = {
  skyTop: '#100E26',
  skyBottom: '#33296B',
  sun: '#E9DDBF',
  farBuildings: '#3A3378',
  nearBuildings: '#4B4299',
  van: '#7464FA',
};

const ASPECT_RATIO = 390 / 188;

export function useSkylineColors(): typeof DAY_COLORS {
  return useIsDarkTheme() ? NIGHT_COLORS : DAY_COLORS;
}

/** Kuwait City's skyline, as wide as the screen. Any further height is sky. */
export function SkylineIllustration({ minHeight }: { minHeight: number }): ReactNode {
  const palette = usePalette();
  const colors = useSkylineColors();
  const height = Math.max(minHeight, useWindowDimensions().width / ASPECT_RATIO);
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.skyTop, colors.skyBottom]}
      style={{ borderBottomWidth: 2, borderColor: colors.nearBuildings }}
    >
      <Svg width="100%" height={height} viewBox="0 50 390 188" preserveAspectRatio="xMidYMax meet">
        <Circle cx={250} cy={170} r={52} fill={colors.sun} />
        <G fill={colors.farBuildings}>
          <Path d="M0 240v-62h20v-18h22v80zM48 240V112q18-6 26-20v148zM80 240v-84h24v84zM140 240v-70h18v-14h16v84zM180 240v-46h26v46z" />
          <Path d="M119 240l2-110h-6l4-10h3l1-52 1 52h3l4 10h-6l2 110z" />
        </G>
        <Path
          d="M14 240v-42h26v42zM64 240v-56h28v56zM130 240v-36h30v36z"
          fill={colors.nearBuildings}
        />
        <Path
          d="M296 240l6-180 6 180zM329 240l5-140 5 140zM356 240l3.5-106 3.5 106z"
          fill="#8C7DF3"
        />
        <G fill={palette.primary}>
          <Circle cx={302} cy={166} r={21} />
          <Circle cx={302} cy={116} r={11} />
          <Circle cx={334} cy={172} r={15} />
        </G>
        <Path d="M281.5 162h41M291 115h22" stroke="#D9D3FF" strokeWidth={3} />
        <G transform="translate(168 191)">
          <Path
            d="M6 0h46q5 0 8 4l11 14q9 2 9 9v8q0 4-4 4H6q-6 0-6-6V6q0-6 6-6z"
            fill={colors.van}
          />
          <Path d="M50 6h4l10 13H50z" fill="#E4DFFF" />
          <Rect x={16} y={10} width={17} height={15} rx={3} fill="#FFC85C" />
          <Path d="M24.5 10v6" stroke={colors.van} strokeWidth={2.5} />
          <G fill="#16142B" stroke="#FFF" strokeWidth={2}>
            <Circle cx={18} cy={39} r={8} />
            <Circle cx={62} cy={39} r={8} />
          </G>
          <Path
            d="M-24 12h16M-17 21h9M-28 30h20"
            stroke="#8C7DF3"
            strokeWidth={3}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </LinearGradient>
  );
}
