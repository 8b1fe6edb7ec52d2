import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 40 }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}-container`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={`${tone}-text`} />
    </View>
  );
}
