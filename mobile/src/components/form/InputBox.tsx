import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FIELD_BOX_CLASSES } from './FieldFrame';

export type InputBoxProps = Omit<BareInputProps, 'onFocus' | 'onBlur'> & {
  icon?: IconName;
  /** Fixed text before the value. A box that has one is left-to-right in both languages. */
  prefix?: string;
  trailing?: ReactNode;
  hasError?: boolean;
  onFocus?: () => void;
};

export function InputBox({
  icon,
  prefix,
  trailing,
  hasError = false,
  onFocus,
  ...inputProps
}: InputBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const ringColor = palette[hasError ? 'danger-container' : 'primary-container'];
  const hasPrefix = prefix !== undefined;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View
      className={mergeClasses(
        FIELD_BOX_CLASSES,
        isFocused && 'border-primary',
        hasError && 'border-danger-text',
      )}
      style={[
        isFocused && { boxShadow: `0 0 0 3px ${ringColor}` },
        hasPrefix && { direction: 'ltr' },
      ]}
    >
      {icon && <Icon name={icon} color={isFocused ? 'primary-text' : 'foreground-muted'} />}
      {hasPrefix && <Text color="foreground-muted">{prefix}</Text>}
      <BareInput
        {...inputProps}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          { flex: 1, alignSelf: 'stretch' },
          hasPrefix && { textAlign: 'left' },
          inputProps.multiline && { paddingVertical: 12 },
        ]}
      />
      {trailing}
    </View>
  );
}
