import type { ReactNode } from 'react';
import type { Tone } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; tone?: Tone; className?: string };

export function LinkButton({ label, onPress, tone = 'primary', className }: Props): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className={mergeClasses('min-h-touch min-w-touch items-center justify-center', className)}
    >
      <Text variant="label" color={`${tone}-text`}>
        {label}
      </Text>
    </Touchable>
  );
}
