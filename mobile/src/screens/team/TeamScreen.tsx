import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackScreen } from '@/components/layout/StackScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { MemberRow } from '@/features/team/MemberRow';
import { useMembers } from '@/features/team/teamQueries';
import type { ScreenProps } from '@/navigation/routes';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  return (
    <StackScreen title={t('team.title')}>
      <ScreenBody isRefreshable>
        {members.data ? (
          <RowGroup>
            {members.data.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        ) : (
          <QueryFallback query={members} />
        )}
        {members.data?.length === 1 && (
          <EmptyView icon="people" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('team.invite')}
          icon="person-add-outline"
          onPress={() => navigation.navigate('InviteStaff')}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
