import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { joinParts } from '@/i18n/i18n';
import { useSignInState } from '@/store/signInState';

export function AccountRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useSignInState((state) => state.account);
  if (!account?.membership) return null;
  const { business, role } = account.membership;
  return (
    <ListRow
      leading={<Avatar isLarge name={business.name} />}
      title={business.name}
      subtitle={joinParts([t(`business.roles.${role}`), account.email])}
      onPress={onPress}
    />
  );
}
