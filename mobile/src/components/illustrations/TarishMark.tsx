import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

export function TarishMark({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset={0} stopColor="#7464FA" />
          <Stop offset={1} stopColor="#4A39D2" />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={18} fill={`url(#${gradientId})`} />
      <Path d="M37 15l15 8-15 8-15-8z" fill="#FFF" />
      <Path d="M21 25.5l15 8V50l-15-8z" fill="#FFF" opacity={0.85} />
      <Path d="M53 25.5l-15 8V50l15-8z" fill="#FFF" opacity={0.6} />
      <Path d="M9 29h7M12 35h4M7 41h9" stroke="#FFC85C" strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
