import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditBusinessScreen } from '@/screens/account/EditBusinessScreen';
import { EditPasswordScreen } from '@/screens/account/EditPasswordScreen';
import { BusinessSetupScreen } from '@/screens/auth/BusinessSetupScreen';
import { InviteCodeScreen } from '@/screens/auth/InviteCodeScreen';
import { NewPasswordScreen } from '@/screens/auth/NewPasswordScreen';
import { RequestResetScreen } from '@/screens/auth/RequestResetScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { CustomerFormScreen } from '@/screens/customers/CustomerFormScreen';
import { CustomerImportScreen } from '@/screens/customers/CustomerImportScreen';
import { IntegrationsScreen } from '@/screens/integrations/IntegrationsScreen';
import { NewApiTokenScreen } from '@/screens/integrations/NewApiTokenScreen';
import { NewSecretScreen } from '@/screens/integrations/NewSecretScreen';
import { WebhookFormScreen } from '@/screens/integrations/WebhookFormScreen';
import { WebhookScreen } from '@/screens/integrations/WebhookScreen';
import { ActivityScreen } from '@/screens/orders/ActivityScreen';
import { NewOrderScreen } from '@/screens/orders/NewOrderScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrderSearchScreen } from '@/screens/orders/OrderSearchScreen';
import { PickupLocationFormScreen } from '@/screens/pickups/PickupLocationFormScreen';
import { PickupLocationsScreen } from '@/screens/pickups/PickupLocationsScreen';
import { AboutTarishScreen } from '@/screens/settings/AboutTarishScreen';
import { DeviceSettingsScreen } from '@/screens/settings/DeviceSettingsScreen';
import { PrinterScreen } from '@/screens/settings/PrinterScreen';
import { InviteStaffScreen } from '@/screens/team/InviteStaffScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';
import { CashReportScreen } from '@/screens/wallet/CashReportScreen';
import { useSignInState } from '@/store/signInState';
import { MemberTabs } from './MemberTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// Not presentation: 'modal', because on iOS a native modal covers sheets and toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function ScreenStack(): ReactNode {
  const isSignedIn = useSignInState((state) => state.account !== null);
  const role = useSignInState((state) => state.account?.membership?.role);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="RequestReset" component={RequestResetScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </Stack.Group>
      )}
      {isSignedIn && !role && <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />}
      {!role && <Stack.Screen name="InviteCode" component={InviteCodeScreen} />}
      {role && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MemberTabs} />
          <Stack.Screen name="NewOrder" component={NewOrderScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="OrderSearch" component={OrderSearchScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="Printer" component={PrinterScreen} />
          <Stack.Screen name="Settings" component={DeviceSettingsScreen} />
          <Stack.Screen name="About" component={AboutTarishScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="EditPassword" component={EditPasswordScreen} />
        </Stack.Group>
      )}
      {role === 'owner' && (
        <Stack.Group>
          <Stack.Screen name="EditBusiness" component={EditBusinessScreen} />
          <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
          <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
          <Stack.Screen name="CashReport" component={CashReportScreen} />
          <Stack.Screen name="PickupLocations" component={PickupLocationsScreen} />
          <Stack.Screen name="PickupLocationForm" component={PickupLocationFormScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
          <Stack.Screen name="Integrations" component={IntegrationsScreen} />
          <Stack.Screen name="NewApiToken" component={NewApiTokenScreen} />
          <Stack.Screen name="NewSecret" component={NewSecretScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="Webhook" component={WebhookScreen} />
          <Stack.Screen name="WebhookForm" component={WebhookFormScreen} />
        </Stack.Group>
      )}
      {isSignedIn && <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />}
    </Stack.Navigator>
  );
}
