import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeForm } from '@/features/auth/authForms';
import { CodeForm } from '@/features/auth/CodeForm';
import type { ScreenProps } from '@/navigation/routes';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactNode {
  const { t } = useTranslation();
  const apiForm = useCodeForm('reset', route.params.email);
  return (
    <CodeForm
      {...apiForm}
      title={t('auth.checkEmailTitle')}
      subtitle={t('auth.checkEmailSubtitle')}
      submitLabel={t('auth.setPassword')}
    />
  );
}
