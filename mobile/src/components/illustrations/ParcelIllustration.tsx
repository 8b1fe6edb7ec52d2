import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette } from '@/theme/colors';

export function ParcelIllustration(): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={200} height={160} viewBox="0 0 200 160">
      <Circle cx={100} cy={80} r={80} fill={palette['primary-container']} />
      <Path
        d="M10 128Q34 30 142 34"
        fill="none"
        stroke="#B6ACF8"
        strokeWidth={2.5}
        strokeDasharray="3 8"
        strokeLinecap="round"
      />
      <Path d="M96 54l44 22-44 22-44-22z" fill="#A99EFA" />
      <Path d="M52 76l44 22v50l-44-22z" fill="#7464FA" />
      <Path d="M140 76L96 98v50l44-22z" fill="#4A39D2" />
      <Path d="M69 67.5l10-5 44 22v17l-10 5v-17z" fill="#FFC85C" />
      <Path d="M162 54c-9-12-18-21-18-31a18 18 0 0136 0c0 10-9 19-18 31z" fill={palette.primary} />
      <Circle cx={162} cy={23} r={7} fill={palette['on-primary']} />
    </Svg>
  );
}
