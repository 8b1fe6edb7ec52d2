import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';

export type StackHeaderProps = {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  headerAction?: ReactNode;
};

export function StackHeader({ title, isModal = false, headerAction }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2.5" style={{ marginTop: insets.top }}>
      <View className="min-w-touch flex-1 items-start">
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <Text role="heading" variant="strong" className="shrink text-center">
        {title}
      </Text>
      <View className="min-w-touch flex-1 flex-row justify-end">{headerAction}</View>
    </View>
  );
}

/** A screen above the tabs, with a way back. */
export function StackScreen({
  children,
  ...headerProps
}: StackHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <StackHeader {...headerProps} />
      <OfflineBanner />
      {children}
    </View>
  );
}
