import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { AccountRow } from '@/features/account/AccountRow';
import { useSignOut } from '@/features/auth/useSignOut';
import type { ScreenProps } from '@/navigation/routes';
import { useIsOwner } from '@/store/signInState';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { confirmSignOut } = useSignOut();
  return (
    <StackScreen title={t('account.title')}>
      <ScreenBody>
        <RowGroup>
          <AccountRow />
        </RowGroup>
        <RowGroup>
          {isOwner && (
            <ListRow
              icon="storefront-outline"
              title={t('business.edit')}
              subtitle={t('business.editSummary')}
              onPress={() => navigation.navigate('EditBusiness')}
            />
          )}
          <ListRow
            icon="lock-closed-outline"
            tone="info"
            title={t('account.changePassword')}
            onPress={() => navigation.navigate('EditPassword')}
          />
          <ListRow
            icon="log-out-outline"
            tone="neutral"
            title={t('auth.signOut')}
            onPress={confirmSignOut}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScreenBody>
    </StackScreen>
  );
}
