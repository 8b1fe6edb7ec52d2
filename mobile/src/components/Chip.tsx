import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; icon: IconName; tone: Tone };

export function Chip({ label, icon, tone }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}-container`];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={14} color={`${tone}-text`} />
      <Text variant="overline" color={`${tone}-text`}>
        {label}
      </Text>
    </View>
  );
}
