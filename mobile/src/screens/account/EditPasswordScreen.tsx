import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SecretField } from '@/components/form/typedFields';
import { usePasswordForm } from '@/features/account/accountForms';

export function EditPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = usePasswordForm();
  return (
    <FormScreen
      title={t('account.changePassword')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <SecretField
        control={form.control}
        name="current_password"
        nextName="new_password"
        label={t('account.currentPassword')}
        autoComplete="current-password"
      />
      <SecretField
        control={form.control}
        name="new_password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
      <Banner tone="info" icon="phone-portrait-outline" message={t('account.otherPhones')} />
    </FormScreen>
  );
}
