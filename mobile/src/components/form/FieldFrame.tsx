import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { Text } from '../Text';

export const FIELD_BOX_CLASSES =
  'min-h-field flex-row items-center gap-2.5 rounded-field border border-border-strong bg-surface px-3.5';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger-text" className="px-0.5">
      {message}
    </Text>
  );
}

export type FieldFrameProps = { label: string; hint?: string; error?: string; className?: string };

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  ref,
  children,
}: FieldFrameProps & { ref?: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <View ref={ref} className={mergeClasses('gap-1.5', className)}>
      <Text aria-hidden variant="overline" className="px-0.5">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" className="px-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
