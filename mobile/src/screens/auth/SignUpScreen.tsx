import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, SecretField } from '@/components/form/typedFields';
import { useSignUpForm } from '@/features/auth/authForms';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { PromptLink } from '@/features/auth/PromptLink';
import type { ScreenProps } from '@/navigation/routes';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useSignUpForm();
  return (
    <AuthLayout form={form} title={t('auth.signUpTitle')} subtitle={t('auth.signUpSubtitle')}>
      <EmailField control={form.control} name="email" nextName="password" label={t('auth.email')} />
      <SecretField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} label={t('auth.signUp')} />
      <PromptLink
        message={t('auth.haveAccount')}
        label={t('auth.signIn')}
        onPress={navigation.goBack}
      />
    </AuthLayout>
  );
}
