import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

const TITLE_SEPARATOR = ' · ';

export function Banner({
  tone,
  icon = 'alert-circle-outline',
  title,
  message,
  action,
}: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}-container`];
  const color = `${tone}-text` as const;
  return (
    <View
      role="alert"
      aria-live="polite"
      className="min-h-touch flex-row items-center gap-3 rounded-field px-3.5"
      style={{ backgroundColor }}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} className="flex-1 py-2.5 font-sans-medium">
        {title !== undefined && (
          <>
            <Text variant="overline" color={color} className="font-sans-bold">
              {title}
            </Text>
            {TITLE_SEPARATOR}
          </>
        )}
        {message}
      </Text>
      {action && (
        <Touchable
          role="link"
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch justify-center"
        >
          <Text variant="overline" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
