import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BusinessSetupScreen } from '@/screens/auth/BusinessSetupScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { CustomerFormScreen } from '@/screens/customers/CustomerFormScreen';
import { NewOrderScreen } from '@/screens/orders/NewOrderScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrderSearchScreen } from '@/screens/orders/OrderSearchScreen';
import { PickupLocationFormScreen } from '@/screens/pickups/PickupLocationFormScreen';
import { PickupLocationsScreen } from '@/screens/pickups/PickupLocationsScreen';
import { AboutTarishScreen } from '@/screens/settings/AboutTarishScreen';
import { DeviceSettingsScreen } from '@/screens/settings/DeviceSettingsScreen';
import { useSignInState } from '@/store/signInState';
import { MemberTabs } from './MemberTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// Not presentation: 'modal', because on iOS a native modal covers sheets and toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function ScreenStack(): ReactNode {
  const account = useSignInState((state) => state.account);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!account && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </Stack.Group>
      )}
      {account && !account.membership && (
        <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
      )}
      {account?.membership && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MemberTabs} />
          <Stack.Screen name="NewOrder" component={NewOrderScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="OrderSearch" component={OrderSearchScreen} />
          <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
          <Stack.Screen name="PickupLocations" component={PickupLocationsScreen} />
          <Stack.Screen name="PickupLocationForm" component={PickupLocationFormScreen} />
          <Stack.Screen name="Settings" component={DeviceSettingsScreen} />
          <Stack.Screen name="About" component={AboutTarishScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
