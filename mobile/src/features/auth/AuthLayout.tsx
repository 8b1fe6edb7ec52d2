import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import {
  SkylineIllustration,
  useSkylineColors,
} from '@/components/illustrations/SkylineIllustration';
import { TarishMark } from '@/components/illustrations/TarishMark';
import { Text } from '@/components/Text';
import { useLanguageSwitch } from '@/features/settings/useLanguageSwitch';
import { getLanguage } from '@/i18n/i18n';

const SKYLINE_SCREEN_FRACTION = 0.27;
// On a shorter screen, the illustration would push the main button out of view.
const MIN_SKYLINE_SCREEN_HEIGHT = 660;
// Room below the focused field for the next field and the main button.
const KEYBOARD_CLEARANCE = 150;

type Props<Values extends FieldValues, Body> = {
  form: UseFormReturn<Values, unknown, Body>;
  title: string;
  subtitle: string;
  /** Leaves out the illustration, so that a longer form fits on the screen. */
  isCompact?: boolean;
  children: ReactNode;
};

/** The illustrated frame of the forms that come before the tabs. */
export function AuthLayout<Values extends FieldValues, Body>({
  form,
  title,
  subtitle,
  isCompact = false,
  children,
}: Props<Values, Body>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { skyTop } = useSkylineColors();
  const hasSkyline = !isCompact && height >= MIN_SKYLINE_SCREEN_HEIGHT;
  const confirmLanguage = useLanguageSwitch();
  const otherLanguage = getLanguage() === 'ar' ? 'en' : 'ar';

  return (
    <View className="flex-1 bg-surface">
      <View style={{ height: insets.top, backgroundColor: hasSkyline ? skyTop : undefined }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {hasSkyline && (
          <SkylineIllustration minHeight={height * SKYLINE_SCREEN_FRACTION - insets.top} />
        )}
        <View className="gap-3.5 p-6">
          <View className="flex-row items-center gap-3">
            <TarishMark size={44} />
            <Text variant="heading" className="flex-1">
              {t('common.appName')}
            </Text>
            <Button
              label={t(`settings.languages.${otherLanguage}`)}
              icon="language-outline"
              variant="outlined"
              shape="compact"
              onPress={() => confirmLanguage(otherLanguage)}
            />
          </View>
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="secondary">{subtitle}</Text>
          </View>
          <FormProvider {...form}>{children}</FormProvider>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
