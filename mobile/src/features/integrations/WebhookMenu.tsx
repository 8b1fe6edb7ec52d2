import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteWebhook, rotateWebhookSecret, type WebhookResponse } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { refreshIntegrations } from './integrationQueries';

export function WebhookMenu({ webhook }: { webhook: WebhookResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeWithToast = useCloseWithToast();
  const sheet = useDisclosure();

  const rotation = useDestructiveAction(
    {
      icon: 'key-outline',
      title: t('integrations.rotateTitle'),
      message: t('integrations.rotateMessage', { url: webhook.url }),
      confirmLabel: t('integrations.confirmRotate'),
    },
    async () => {
      const { secret } = await rotateWebhookSecret(webhook.id);
      navigation.navigate('NewSecret', { kind: 'webhook', secret });
    },
  );
  const deletion = useDestructiveAction(
    {
      icon: 'trash-outline',
      title: t('integrations.deleteTitle'),
      message: t('integrations.deleteMessage', { url: webhook.url }),
      confirmLabel: t('integrations.deleteWebhook'),
    },
    async () => {
      await deleteWebhook(webhook.id);
      closeWithToast(t('integrations.webhookDeleted'));
      await refreshIntegrations();
    },
  );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('integrations.manage')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={t('integrations.manage')}
          onClose={sheet.close}
          actions={[
            {
              label: t('common.edit'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('WebhookForm', { webhook }),
            },
            {
              label: t('integrations.rotate'),
              icon: 'key-outline',
              onPress: rotation.requestAction,
            },
            {
              label: t('common.delete'),
              icon: 'trash-outline',
              variant: 'danger',
              onPress: deletion.requestAction,
            },
          ]}
        />
      )}
    </>
  );
}
