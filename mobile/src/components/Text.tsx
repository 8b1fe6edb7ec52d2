import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette, type ColorName } from '@/theme/colors';
import { mergeClasses } from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  display: 'font-sans-bold text-4xl',
  title: 'font-sans-bold text-3xl',
  heading: 'font-sans-bold text-xl',
  strong: 'font-sans-semibold text-base',
  body: 'font-sans text-base',
  label: 'font-sans-semibold text-sm',
  secondary: 'font-sans text-sm',
  overline: 'font-sans-semibold text-xs',
  caption: 'font-sans text-xs',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color, className, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const isMuted = variant === 'secondary' || variant === 'caption';
  const colorName = color ?? (isMuted ? 'foreground-muted' : 'foreground');
  return (
    <NativeText
      // In Text, both platforms read text-left as the start of the line.
      className={mergeClasses('text-left', VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[colorName] }, style]}
      {...props}
    />
  );
}
