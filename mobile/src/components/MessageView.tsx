import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
};

/** The layout of every empty state, error state and prompt. */
export function MessageView({ illustration, title, message, children }: Props): ReactNode {
  return (
    <View className="gap-4 py-3">
      <View className="items-center">{illustration}</View>
      <View className="gap-1 px-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-3">{children}</View> : null}
    </View>
  );
}
