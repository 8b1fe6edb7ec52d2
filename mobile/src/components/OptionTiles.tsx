import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_TILES_IN_ONE_ROW = 4;

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: IconName; caption?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const widthClass = options.length > MAX_TILES_IN_ONE_ROW ? 'grow basis-[30%]' : 'flex-1';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary-text' : 'foreground';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-touch items-center rounded-field',
              widthClass,
              isSelected
                ? 'border-2 border-primary bg-primary-container px-0.5 py-2.5'
                : 'border border-border-strong bg-surface px-[3px] py-[11px]',
            )}
          >
            {option.icon && <Icon name={option.icon} size={26} color={color} />}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {option.label}
            </Text>
            {option.caption !== undefined && (
              <Text variant="caption" className="text-center">
                {option.caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
