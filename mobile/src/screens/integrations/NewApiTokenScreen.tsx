import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useTokenForm } from '@/features/integrations/integrationForms';
import type { ScreenProps } from '@/navigation/routes';

export function NewApiTokenScreen({ navigation }: ScreenProps<'NewApiToken'>): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useTokenForm((secret) =>
    navigation.replace('NewSecret', { kind: 'token', secret }),
  );
  return (
    <FormScreen
      title={t('integrations.newToken')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('integrations.createToken')} />}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('integrations.tokenName')}
        placeholder={t('integrations.tokenNamePlaceholder')}
        onSubmitEditing={submission.submitForm}
      />
      <Banner tone="info" icon="key-outline" message={t('integrations.tokenScope')} />
    </FormScreen>
  );
}
