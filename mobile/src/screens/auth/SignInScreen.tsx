import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField, SecretField } from '@/components/form/typedFields';
import { LinkButton } from '@/components/LinkButton';
import { useSignInForm } from '@/features/auth/authForms';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { PromptLink } from '@/features/auth/PromptLink';
import type { ScreenProps } from '@/navigation/routes';
import { useSignInState } from '@/store/signInState';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useSignInForm();
  const hasExpired = useSignInState((state) => state.hasExpired);
  return (
    <AuthLayout form={form} title={t('auth.signInTitle')} subtitle={t('common.tagline')}>
      {hasExpired && <Banner tone="info" icon="time-outline" message={t('auth.expired')} />}
      <EmailField control={form.control} name="email" nextName="password" label={t('auth.email')} />
      <SecretField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submission.submitForm}
      />
      <LinkButton
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('RequestReset', { email: form.getValues('email') })}
        className="-my-2 self-end"
      />
      <SubmitButton submission={submission} label={t('auth.signIn')} />
      <PromptLink
        message={t('auth.newToTarish')}
        label={t('auth.createAnAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <PromptLink label={t('auth.haveInvite')} onPress={() => navigation.navigate('InviteCode')} />
    </AuthLayout>
  );
}
