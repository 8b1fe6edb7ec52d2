import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import type { Submission } from './useApiForm';

type Props = Omit<ButtonProps, 'onPress' | 'isBusy'> & { submission: Submission };

export function SubmitButton({ submission, label, icon, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      label={submission.isRetry ? t('common.tryAgain') : label}
      icon={submission.isRetry ? 'refresh' : icon}
      isBusy={submission.isSubmitting}
      onPress={submission.submitForm}
    />
  );
}
