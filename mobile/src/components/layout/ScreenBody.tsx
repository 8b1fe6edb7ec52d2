import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '@/hooks/useRefreshControl';

type Props = { isRefreshable?: boolean; children: ReactNode };

export function ScreenBody({ isRefreshable = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View className="gap-3 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}
