import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { Text } from './Text';

/** Two Latin initials, or one letter of another script: two Arabic letters would form a word. */
function extractInitials(name: string): string {
  const [first = '', second = ''] = name.split(/\s+/).map(([character]) => character);
  return (/^[a-z]{2}$/i.test(first + second) ? first + second : first).toUpperCase();
}

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center',
        isLarge
          ? 'h-field w-field rounded-button bg-primary'
          : 'h-10 w-10 rounded-full bg-primary-container',
      )}
    >
      <Text
        allowFontScaling={false}
        variant={isLarge ? 'heading' : 'label'}
        color={isLarge ? 'on-primary' : 'primary-text'}
      >
        {extractInitials(name)}
      </Text>
    </View>
  );
}
