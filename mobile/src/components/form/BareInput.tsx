import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useServices } from '@/services/services';
import { usePalette } from '@/theme/colors';

export type BareInputProps = TextInputProps & {
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
};

/** A themed text input without a box. Inside a sheet, it keeps the sheet above the keyboard. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const palette = usePalette();
  const { isRTL } = useServices().layoutDirection;
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={palette['foreground-muted']}
      cursorColor={palette['primary-text']}
      // Unlike in Text, alignment in TextInput is physical.
      style={[
        {
          minWidth: 0,
          padding: 0,
          color: palette.foreground,
          fontFamily: 'IBMPlexSansArabic_400Regular',
          fontSize: 16,
          textAlign: isRTL ? 'right' : 'left',
        },
        style,
      ]}
      {...props}
    />
  );
}
