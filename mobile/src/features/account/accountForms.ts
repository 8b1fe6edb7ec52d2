import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  deleteAccount,
  updatePassword,
  type AccountDeletionInput,
  type PasswordChangeInput,
} from '@/api/generated';
import { hasErrorCode } from '@/api/RequestError';
import { useApiForm, type ApiForm } from '@/components/form/useApiForm';
import { requestConfirmation } from '@/components/sheet/confirmation';
import { showSuccessToast } from '@/components/toasts';
import { endSignIn } from '@/features/auth/signInLifecycle';
import { useAction } from '@/hooks/useAction';
import { useCloseWithToast } from '@/hooks/useCloseWithToast';
import { useServices } from '@/services/services';
import { currentPassword, newPassword } from '@/utils/fieldSchemas';
import { formatKwd } from '@/utils/money';

const deletionSchema = z.object({ current_password: currentPassword });
const passwordChangeSchema = deletionSchema.extend({ new_password: newPassword });

type DeletionValues = z.input<typeof deletionSchema>;

export function usePasswordForm(): ApiForm<PasswordChangeInput, PasswordChangeInput> {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  return useApiForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', new_password: '' },
    sendBody: updatePassword,
    onSuccess: () => closeWithToast(t('account.passwordChanged')),
  });
}

export function useDeletionForm(): ApiForm<DeletionValues, DeletionValues> {
  const { t } = useTranslation();
  const services = useServices();

  async function deleteAndSignOut(body: AccountDeletionInput): Promise<void> {
    await deleteAccount(body);
    await endSignIn(services);
    showSuccessToast(t('account.deleted'));
  }
  const confirmedDeletion = useAction(deleteAndSignOut);

  async function requestDeletion(body: DeletionValues): Promise<void> {
    try {
      await deleteAndSignOut(body);
    } catch (error) {
      const balanceKwd = hasErrorCode(error, 'balance_unconfirmed') && error.details.balance_kwd;
      if (!balanceKwd) throw error;
      requestConfirmation({
        icon: 'wallet-outline',
        title: t('account.forfeitTitle', { amount: formatKwd(balanceKwd) }),
        message: t('account.forfeitMessage'),
        confirmLabel: t('account.forfeit'),
        isDestructive: true,
        onConfirm: () => confirmedDeletion.mutate({ ...body, forfeited_balance_kwd: balanceKwd }),
      });
    }
  }

  return useApiForm({
    schema: deletionSchema,
    defaultValues: { current_password: '' },
    sendBody: requestDeletion,
  });
}
