import type { ReactNode } from 'react';
import {
  useController,
  useFormContext,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { translateFieldError } from '@/i18n/errorMessages';
import { convertToWesternDigits } from '@/utils/textNormalization';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps<Values extends FieldValues> = InputBoxProps &
  Omit<FieldFrameProps, 'error'> & {
    control: Control<Values, unknown, FieldValues>;
    name: FieldPath<Values>;
    /** The field that the keyboard's Next key focuses. */
    nextName?: FieldPath<Values>;
    /** Applied on each keystroke. By default it shows digits as Western digits. */
    transformText?: (text: string) => string;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  nextName,
  transformText = convertToWesternDigits,
  label,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { setFocus } = useFormContext<Values>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = translateFieldError(fieldState.error?.message);
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <InputBox
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={fieldState.invalid}
        value={value}
        onChangeText={(text) => onChange(transformText(text))}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextName && (() => setFocus(nextName))}
        {...inputProps}
      />
    </FieldFrame>
  );
}
