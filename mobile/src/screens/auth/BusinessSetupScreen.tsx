import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/SubmitButton';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { PromptLink } from '@/features/auth/PromptLink';
import { useSignOut } from '@/features/auth/useSignOut';
import { BusinessFields } from '@/features/business/BusinessFields';
import { useBusinessForm } from '@/features/business/businessForm';

export function BusinessSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useBusinessForm();
  const { confirmSignOut } = useSignOut();
  return (
    <AuthLayout
      isCompact
      form={form}
      title={t('business.setupTitle')}
      subtitle={t('business.setupSubtitle')}
    >
      <BusinessFields control={form.control} />
      <SubmitButton submission={submission} label={t('business.finishSetup')} className="mt-2" />
      <PromptLink label={t('auth.useAnotherAccount')} onPress={confirmSignOut} />
    </AuthLayout>
  );
}
