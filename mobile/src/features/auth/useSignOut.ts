import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/generated';
import { RequestError } from '@/api/RequestError';
import { useDestructiveAction } from '@/hooks/useDestructiveAction';
import { useServices } from '@/services/services';
import { useSignInState } from '@/store/signInState';
import { endSignIn } from './signInLifecycle';

export function useSignOut(): { confirmSignOut: () => void; isSigningOut: boolean } {
  const { t } = useTranslation();
  const services = useServices();
  const email = useSignInState((state) => state.account?.email);

  const action = useDestructiveAction(
    {
      icon: 'log-out-outline',
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage', { email }),
      confirmLabel: t('auth.signOut'),
    },
    async () => {
      try {
        await signOut();
      } catch (error) {
        // Without a connection the phone still deletes the only copy of the token.
        if (!(error instanceof RequestError)) throw error;
      }
      await endSignIn(services);
    },
  );

  return { confirmSignOut: action.requestAction, isSigningOut: action.isPending };
}
