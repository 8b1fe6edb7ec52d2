import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { BusinessFields } from '@/features/business/BusinessFields';
import { useBusinessForm } from '@/features/business/businessForm';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useSignInState } from '@/store/signInState';

export function EditBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const business = useSignInState((state) => state.account?.membership?.business);
  const { form, submission } = useBusinessForm(business, () => closeWithToast(t('business.saved')));
  return (
    <FormScreen
      title={t('business.edit')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} label={t('common.save')} />}
    >
      <BusinessFields control={form.control} />
    </FormScreen>
  );
}
