import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ConfirmationHost } from '@/components/sheet/confirmation';
import { useServices } from '@/services/services';
import { useSignInState } from '@/store/signInState';
import { useIsDarkTheme, usePalette } from '@/theme/colors';
import { MemberSession } from './MemberSession';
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
  const isMember = useSignInState((state) => Boolean(state.account?.membership));
  // The notification that started the app can open its order only once navigation is ready.
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      direction={isRTL ? 'rtl' : 'ltr'}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <ScreenStack />
        {isReady && isMember && <MemberSession />}
        <ConfirmationHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
