import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';

type Props = {
  title: string;
  headerActions?: ReactNode;
  floatingAction?: ButtonProps;
  offlineMessage?: string;
  children: ReactNode;
};

export function TabScreen({
  title,
  headerActions,
  floatingAction,
  offlineMessage,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2.5">
        <Text role="heading" variant="title" className="flex-1 px-1">
          {title}
        </Text>
        {headerActions}
      </View>
      <OfflineBanner message={offlineMessage} />
      {children}
      {floatingAction && (
        <Button {...floatingAction} shape="floating" className="absolute bottom-4 end-4" />
      )}
    </View>
  );
}
