import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackScreen, type StackHeaderProps } from '../layout/StackScreen';
import { requestConfirmation } from '../sheet/confirmation';
import { FormBody } from './FormBody';
import type { ApiForm } from './useApiForm';

type Props<Values extends FieldValues, Body> = StackHeaderProps &
  ApiForm<Values, Body> & { footer: ReactNode; children: ReactNode };

/** A screen that is one form. Leaving it with unsaved input asks first. */
export function FormScreen<Values extends FieldValues, Body>({
  form,
  submission,
  footer,
  children,
  ...headerProps
}: Props<Values, Body>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isOutcomeUnknown = submission.isSubmitting || submission.isRetry;

  usePreventRemove((isDirty || isOutcomeUnknown) && !submission.isSubmitted, ({ data }) =>
    requestConfirmation({
      icon: 'create-outline',
      title: isOutcomeUnknown ? t('common.unansweredTitle') : t('common.discardTitle'),
      message: isOutcomeUnknown ? t('common.unansweredMessage') : t('common.discardMessage'),
      confirmLabel: isOutcomeUnknown ? t('common.leave') : t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  return (
    <FormProvider {...form}>
      <StackScreen {...headerProps}>
        <FormBody footer={footer}>{children}</FormBody>
      </StackScreen>
    </FormProvider>
  );
}
