import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Text } from './Text';

type Props = { label: string; color?: ColorName; className?: string; children: ReactNode };

/** A figure under its label, read as one element by a screen reader. */
export function LabeledValue({ label, color, className, children }: Props): ReactNode {
  return (
    <View accessible role="group" className={className}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
      {children}
    </View>
  );
}
