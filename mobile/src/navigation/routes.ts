import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  CustomerResponse,
  OrderDetail,
  PickupLocationResponse,
  WebhookResponse,
} from '@/api/generated';

export type TabRoutes = {
  Orders: undefined;
  Customers: undefined;
  Wallet: undefined;
  More: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  RequestReset: { email: string };
  NewPassword: { email: string };
  InviteCode: undefined;
  BusinessSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewOrder: { customer?: CustomerResponse; repeatedOrder?: OrderDetail } | undefined;
  OrderDetail: { orderId: string };
  OrderSearch: undefined;
  CustomerForm: { customer: CustomerResponse } | undefined;
  PickupLocations: undefined;
  PickupLocationForm: { location: PickupLocationResponse } | undefined;
  CustomerImport: undefined;
  Activity: undefined;
  CashReport: undefined;
  Team: undefined;
  InviteStaff: undefined;
  Integrations: undefined;
  NewApiToken: undefined;
  NewSecret: { kind: 'token' | 'webhook'; secret: string };
  Webhook: { webhook: WebhookResponse };
  WebhookForm: { webhook: WebhookResponse } | undefined;
  Account: undefined;
  EditBusiness: undefined;
  EditPassword: undefined;
  DeleteAccount: undefined;
  Printer: undefined;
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
