import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeRedemptionInput } from '@/api/generated';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { EmailField, SecretField } from '@/components/form/typedFields';
import type { ApiForm } from '@/components/form/useApiForm';
import { AuthLayout } from './AuthLayout';
import { PromptLink } from './PromptLink';

type Props = ApiForm<CodeRedemptionInput, CodeRedemptionInput> & {
  title: string;
  subtitle: string;
  submitLabel: string;
};

/** The form that trades an emailed code and a new password for a sign-in. */
export function CodeForm({ form, submission, title, subtitle, submitLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthLayout isCompact form={form} title={title} subtitle={subtitle}>
      <EmailField control={form.control} name="email" nextName="code" label={t('auth.email')} />
      <TextField
        control={form.control}
        name="code"
        nextName="password"
        label={t('auth.code')}
        icon="keypad-outline"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <SecretField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} label={submitLabel} />
      <PromptLink label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
