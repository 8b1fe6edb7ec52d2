import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/utils/mergeClasses';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { Text } from '../Text';

export type StackHeaderProps = {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Lays the header over the content that follows it, such as a map. */
  isFloating?: boolean;
  headerAction?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
};

export function StackHeader({
  title,
  isModal = false,
  isFloating = false,
  headerAction,
  onBack,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2 px-4 py-2.5',
        isFloating && 'absolute z-10 w-full',
      )}
      style={{ marginTop: insets.top }}
    >
      <View className="grow items-start">
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <View
        className={mergeClasses(
          'min-h-touch shrink justify-center',
          isFloating && 'rounded-full border border-border bg-surface px-4',
        )}
      >
        <Text role="heading" variant="strong" className="text-center">
          {title}
        </Text>
      </View>
      <View className="min-w-touch grow flex-row justify-end">{headerAction}</View>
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
