import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/metrics';
import { mergeClasses } from '@/utils/mergeClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  /** Tabs switch the content below them; radios set a value. */
  role?: 'tab' | 'radio';
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-field bg-surface-variant px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-touch shrink grow py-1"
          >
            <View
              style={isSelected ? SHADOWS.raised : undefined}
              className={mergeClasses(
                'grow justify-center rounded-xl px-1.5',
                isSelected && 'bg-surface-elevated',
              )}
            >
              <Text
                variant="overline"
                numberOfLines={1}
                adjustsFontSizeToFit
                color={isSelected ? 'foreground' : 'foreground-muted'}
                className={mergeClasses('text-center', !isSelected && 'font-sans-medium')}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
