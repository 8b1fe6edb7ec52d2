import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CustomerResponse, PickupLocationResponse } from '@/api/generated';

export type TabRoutes = {
  Orders: undefined;
  Customers: undefined;
  Wallet: undefined;
  More: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  BusinessSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewOrder: { customer?: CustomerResponse } | undefined;
  OrderDetail: { orderId: string };
  OrderSearch: undefined;
  CustomerForm: { customer: CustomerResponse } | undefined;
  PickupLocations: undefined;
  PickupLocationForm: { location: PickupLocationResponse } | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends StackRoutes {}
  }
}
