import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ConfirmationHost } from '@/components/sheet/confirmation';
import { useServices } from '@/services/services';
import { useIsDarkTheme, usePalette } from '@/theme/colors';
import { ScreenStack } from './ScreenStack';

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useIsDarkTheme(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette['primary-text'],
      background: palette.background,
      card: palette.surface,
      text: palette.foreground,
      border: palette.border,
      notification: palette['danger-text'],
    },
  };
}

export function AppNavigator(): ReactNode {
  const { isRTL } = useServices().layoutDirection;
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} direction={isRTL ? 'rtl' : 'ltr'}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <ScreenStack />
        <ConfirmationHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
