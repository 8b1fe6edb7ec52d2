import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeForm } from '@/features/auth/authForms';
import { CodeForm } from '@/features/auth/CodeForm';
import { useSignInState } from '@/store/signInState';

export function InviteCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSignInState((state) => state.account?.email ?? '');
  const apiForm = useCodeForm('invite', email);
  return (
    <CodeForm
      {...apiForm}
      title={t('auth.inviteTitle')}
      subtitle={t('auth.inviteSubtitle')}
      submitLabel={t('auth.joinTeam')}
    />
  );
}
