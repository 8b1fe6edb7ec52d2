import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme/colors';
import { SHADOWS } from '@/theme/metrics';
import { Icon, type IconName } from '../Icon';

export function IconIllustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const palette = usePalette();
  const accentColor = palette[`${tone}-text`];
  return (
    <View aria-hidden className="h-[140px] w-[200px] items-center justify-center">
      <Svg viewBox="0 0 200 140" style={StyleSheet.absoluteFill}>
        <Circle cx={100} cy={70} r={66} fill={palette[`${tone}-container`]} />
        <Path
          d="M14 104Q40 14 176 30"
          fill="none"
          stroke={accentColor}
          strokeOpacity={0.35}
          strokeWidth={2.5}
          strokeDasharray="3 8"
          strokeLinecap="round"
        />
        <Circle cx={180} cy={31} r={6} fill="#FFC85C" />
        <Circle cx={174} cy={108} r={4} fill={accentColor} opacity={0.3} />
      </Svg>
      <View
        style={SHADOWS.raised}
        className="h-[76px] w-[76px] items-center justify-center rounded-3xl bg-surface"
      >
        <Icon name={icon} size={38} color={`${tone}-text`} />
      </View>
    </View>
  );
}
