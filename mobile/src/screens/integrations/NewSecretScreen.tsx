import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackScreen } from '@/components/layout/StackScreen';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';

export function NewSecretScreen({ navigation, route }: ScreenProps<'NewSecret'>): ReactNode {
  const { t } = useTranslation();
  const { kind, secret } = route.params;
  const copying = useAction(async () => {
    await setStringAsync(secret);
    showSuccessToast(t('integrations.copied'));
  });
  return (
    <StackScreen isModal title={t(`integrations.secretTitles.${kind}`)}>
      <ScreenBody>
        <EmptyView
          icon="key"
          tone="success"
          title={t('integrations.shownOnce')}
          message={t(`integrations.secretMessages.${kind}`)}
        />
        <Card>
          <Text selectable variant="label" className="text-center">
            {secret}
          </Text>
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('integrations.copy')} icon="copy-outline" onPress={copying.mutate} />
        <Button label={t('common.done')} variant="tonal" onPress={navigation.goBack} />
      </ScreenFooter>
    </StackScreen>
  );
}
