import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton } from '@/components/form/SubmitButton';
import { LinkButton } from '@/components/LinkButton';
import { AuthLayout } from '@/features/auth/AuthLayout';
import { PromptLink } from '@/features/auth/PromptLink';
import { useSignOut } from '@/features/auth/useSignOut';
import { BusinessFields } from '@/features/business/BusinessFields';
import { useBusinessForm } from '@/features/business/businessForm';
import type { ScreenProps } from '@/navigation/routes';

export function BusinessSetupScreen({ navigation }: ScreenProps<'BusinessSetup'>): ReactNode {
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
      <PromptLink label={t('auth.haveInvite')} onPress={() => navigation.navigate('InviteCode')} />
      <View className="flex-row flex-wrap justify-center gap-x-8">
        <LinkButton label={t('auth.signOut')} tone="neutral" onPress={confirmSignOut} />
        <LinkButton
          label={t('account.delete')}
          tone="neutral"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </AuthLayout>
  );
}
