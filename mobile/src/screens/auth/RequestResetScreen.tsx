import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/typedFields';
import { useResetRequestForm } from '@/features/auth/authForms';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { PromptLink } from '@/features/auth/PromptLink';
import type { ScreenProps } from '@/navigation/routes';

export function RequestResetScreen({ navigation, route }: ScreenProps<'RequestReset'>): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useResetRequestForm(route.params.email, (email) =>
    navigation.navigate('NewPassword', { email }),
  );
  return (
    <AuthLayout form={form} title={t('auth.resetTitle')} subtitle={t('auth.resetSubtitle')}>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} label={t('auth.sendCode')} />
      <PromptLink label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
