import type { ReactNode } from 'react';
import { usePalette, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; tone?: Tone };

export function IconButton({ icon, label, onPress, tone }: Props): ReactNode {
  const palette = usePalette();
  const backgroundColor = palette[tone ? (`${tone}-container` as const) : 'surface'];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-touch w-touch items-center justify-center rounded-full border"
      style={{ backgroundColor, borderColor: tone ? backgroundColor : palette.border }}
    >
      <Icon name={icon} color={tone ? `${tone}-text` : 'foreground'} />
    </Touchable>
  );
}
