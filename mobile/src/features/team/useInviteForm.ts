import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { inviteMember, type EmailInput } from '@/api/generated';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { emailAddress } from '@/utils/fieldSchemas';
import { refreshMembers } from './teamQueries';

const inviteSchema = z.object({ email: emailAddress });

export function useInviteForm(): ApiForm<EmailInput, EmailInput> {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  return useApiForm({
    schema: inviteSchema,
    defaultValues: { email: '' },
    // A member whose email failed is listed too.
    sendBody: (body) => inviteMember(body).finally(refreshMembers),
    onSuccess: ({ email }) => closeWithToast(t('team.sent', { email })),
  });
}
