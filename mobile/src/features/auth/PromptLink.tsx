import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';

type Props = { message?: string; label: string; onPress: () => void };

/** A centered link under a form's main button, after an optional question. */
export function PromptLink({ message, label, onPress }: Props): ReactNode {
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-center gap-x-1">
      {message !== undefined && <Text variant="secondary">{message}</Text>}
      <LinkButton label={label} onPress={onPress} />
    </View>
  );
}
