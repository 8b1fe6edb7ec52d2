import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette, type ColorName } from '@/theme/colors';
import { SHADOWS } from '@/theme/metrics';
import { mergeClasses } from '@/utils/mergeClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  tonal: { className: 'bg-primary-container', color: 'primary-text' },
  danger: { className: 'bg-danger-container', color: 'danger-text' },
  outlined: { className: 'border border-border bg-surface', color: 'foreground' },
  inverse: { className: 'bg-on-primary', color: 'button-gradient-end' },
  disabled: { className: 'bg-surface-variant', color: 'foreground-muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SHAPE_CLASSES = {
  block: 'min-h-button rounded-button px-3',
  floating: 'min-h-button rounded-full px-5',
  compact: 'min-h-touch rounded-full px-4',
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  shape?: keyof typeof SHAPE_CLASSES;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  shape = 'block',
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { className: variantClassName, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const hasGradient = variant === 'primary' && !isDisabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={hasGradient ? SHADOWS.button : undefined}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 py-1',
        SHAPE_CLASSES[shape],
        variantClassName,
        className,
      )}
    >
      {hasGradient && (
        <View className={mergeClasses(SHAPE_CLASSES[shape], 'absolute inset-0 overflow-hidden')}>
          <LinearGradient
            colors={[palette['button-gradient-start'], palette['button-gradient-end']]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={shape === 'compact' ? 18 : 20} />}
      <Text
        variant={shape === 'compact' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
