import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { translateError } from '@/i18n/errorMessages';
import { SHADOWS } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 5_000;
// Clears a footer, or the tab bar and a floating button.
const BOTTOM_OFFSET = 144;

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailureToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showFailureToast(translateError(error));
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <View
      role="status"
      style={SHADOWS.floating}
      className="pointer-events-none mx-4 flex-row items-center gap-2.5 rounded-button bg-foreground px-4 py-3"
    >
      <Icon
        name={type === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color={type === 'success' ? 'success-container' : 'danger-container'}
      />
      <Text variant="secondary" color="background" className="shrink font-sans-medium">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}
