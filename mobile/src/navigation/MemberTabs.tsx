import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { CustomersScreen } from '@/screens/customers/CustomersScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { MoreMenuScreen } from '@/screens/settings/MoreMenuScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import { usePalette } from '@/theme/colors';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  title: string,
  icon: 'cube' | 'people' | 'wallet' | 'grid',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary-text' : 'foreground-muted'}
      />
    ),
  };
}

export function MemberTabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette['foreground-muted'],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'IBMPlexSansArabic_600SemiBold',
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 18,
        },
      }}
    >
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        options={buildTabOptions(t('orders.title'), 'cube')}
      />
      <Tabs.Screen
        name="Customers"
        component={CustomersScreen}
        options={buildTabOptions(t('customers.title'), 'people')}
      />
      <Tabs.Screen
        name="Wallet"
        component={WalletScreen}
        options={buildTabOptions(t('wallet.title'), 'wallet')}
      />
      <Tabs.Screen
        name="More"
        component={MoreMenuScreen}
        options={buildTabOptions(t('settings.more'), 'grid')}
      />
    </Tabs.Navigator>
  );
}
