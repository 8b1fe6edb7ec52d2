import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/typedFields';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useInviteForm } from '@/features/team/useInviteForm';

export function InviteStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useInviteForm();
  return (
    <FormScreen
      title={t('team.invite')}
      form={form}
      submission={submission}
      footer={<SubmitButton submission={submission} icon="mail-outline" label={t('team.send')} />}
    >
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('team.emailHint')}
        autoComplete="off"
        onSubmitEditing={submission.submitForm}
      />
      <RowGroup>
        <ListRow
          icon="checkmark"
          tone="success"
          title={t('team.staffCan')}
          subtitle={t('team.staffCanList')}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={t('team.ownerOnly')}
          subtitle={t('team.ownerOnlyList')}
        />
      </RowGroup>
    </FormScreen>
  );
}
