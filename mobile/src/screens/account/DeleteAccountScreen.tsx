import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SecretField } from '@/components/form/typedFields';
import { IconTile } from '@/components/IconTile';
import { MessageView } from '@/components/MessageView';
import { useDeletionForm } from '@/features/account/accountForms';
import { useIsOwner, useSignInState } from '@/store/signInState';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const account = useSignInState((state) => state.account);
  const { form, submission } = useDeletionForm();
  return (
    <FormScreen
      title={t('account.delete')}
      form={form}
      submission={submission}
      footer={
        <SubmitButton submission={submission} variant="danger" label={t('account.deleteForever')} />
      }
    >
      <MessageView
        illustration={<IconTile icon="trash-outline" tone="danger" size={72} />}
        title={t('common.deleteTitle', {
          name: isOwner ? account?.membership?.business.name : account?.email,
        })}
        message={isOwner ? t('account.deleteOwnerMessage') : t('account.deleteMessage')}
      />
      <SecretField
        control={form.control}
        name="current_password"
        label={t('account.currentPassword')}
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
