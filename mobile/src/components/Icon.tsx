import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useServices } from '@/services/services';
import { usePalette, type ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICONS: IconName[] = [
  'chevron-back',
  'chevron-forward',
  'arrow-undo-outline',
  'log-out-outline',
  'open-outline',
];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = 'foreground' }: Props): ReactNode {
  const palette = usePalette();
  const { isRTL } = useServices().layoutDirection;
  const style = isRTL && DIRECTIONAL_ICONS.includes(name) ? MIRRORED_STYLE : undefined;
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
