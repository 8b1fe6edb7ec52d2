import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMember, inviteMember, type MemberResponse } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { ActionSheet } from '@/components/sheet/ActionSheet';
import { showSuccessToast } from '@/components/toasts';
import { useAction } from '@/hooks/useAction';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { refreshMembers } from './teamQueries';

const STATE_APPEARANCES = {
  owner: { icon: 'star-outline', tone: 'primary' },
  staff: { icon: 'person-outline', tone: 'success' },
  invited: { icon: 'mail-outline', tone: 'info' },
  expired: { icon: 'hourglass-outline', tone: 'warning' },
  emailFailed: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

function getMemberState(member: MemberResponse): keyof typeof STATE_APPEARANCES {
  if (member.status === 'active') return member.role;
  if (!member.invite_expires_at) return 'emailFailed';
  return isPast(member.invite_expires_at) ? 'expired' : 'invited';
}

export function MemberRow({ member }: { member: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { email } = member;
  const state = getMemberState(member);

  const resending = useAction(async () => {
    await inviteMember({ email }).finally(refreshMembers);
    showSuccessToast(t('team.sent', { email }));
  });
  const removal = useDestructiveAction(
    {
      icon: 'person-remove-outline',
      title: t('team.removeTitle', { email }),
      message: t('team.removeMessage'),
      confirmLabel: t('team.remove'),
    },
    async () => {
      await deleteMember(member.id).finally(refreshMembers);
      showSuccessToast(t('team.removed', { email }));
    },
  );

  const subtitle = resending.isPending ? t('common.sending') : t(`team.states.${state}`);
  const rowProps = { ...STATE_APPEARANCES[state], title: email, subtitle };
  return (
    <>
      <ListRow {...rowProps} onPress={state === 'owner' ? undefined : sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          onClose={sheet.close}
          actions={[
            member.status === 'invited' && {
              label: t('team.resend'),
              icon: 'mail-outline',
              onPress: resending.mutate,
            },
            {
              label: t('team.removeFromTeam'),
              icon: 'person-remove-outline',
              variant: 'danger',
              onPress: removal.requestAction,
            },
          ]}
        >
          <ListRow {...rowProps} />
        </ActionSheet>
      )}
    </>
  );
}
