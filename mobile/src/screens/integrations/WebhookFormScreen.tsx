import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { EventCheckboxes } from '@/features/integrations/EventCheckboxes';
import { useWebhookForm } from '@/features/integrations/integrationForms';
import type { ScreenProps } from '@/navigation/routes';

export function WebhookFormScreen({ navigation, route }: ScreenProps<'WebhookForm'>): ReactNode {
  const { t } = useTranslation();
  const webhook = route.params?.webhook;
  const { form, submission } = useWebhookForm(webhook, (secret) =>
    navigation.replace('NewSecret', { kind: 'webhook', secret }),
  );
  return (
    <FormScreen
      title={webhook ? t('integrations.editWebhook') : t('integrations.newWebhook')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <TextField
        control={form.control}
        name="url"
        label={t('integrations.url')}
        hint={t('integrations.urlHint')}
        icon="link"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <EventCheckboxes control={form.control} />
    </FormScreen>
  );
}
