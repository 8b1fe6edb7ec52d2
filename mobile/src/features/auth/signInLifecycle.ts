import { persistOptions } from '@/api/cachePersistence';
import { getAccount, type SignInResponse } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { closeConfirmation } from '@/components/sheet/confirmation';
import { usePhotoUploads } from '@/features/photos/photoUploads';
import type { Services } from '@/services/services';
import { SIGNED_OUT_STATE, useSignInState } from '@/store/signInState';

export async function beginSignIn(services: Services, response: SignInResponse): Promise<void> {
  await services.accessTokenStorage.writeToken(response.access_token);
  // A cache remains if the phone lost its token without a sign-out.
  queryClient.removeQueries();
  const latestSequence = response.account.membership?.latest_sequence ?? 0;
  useSignInState.setState({
    accessToken: response.access_token,
    account: response.account,
    eventCursor: latestSequence,
    lastReadSequence: latestSequence,
    hasExpired: false,
  });
}

/** Removes the sign-in and all of the business's data from this phone. */
export async function endSignIn(services: Services, { hasExpired = false } = {}): Promise<void> {
  useSignInState.setState({ ...SIGNED_OUT_STATE, hasExpired });
  closeConfirmation();
  queryClient.clear();
  usePhotoUploads.setState({}, true);
  await Promise.all([
    services.accessTokenStorage.deleteToken(),
    persistOptions.persister.removeClient(),
    services.push.dismissNotifications(),
    services.localFiles.deleteCachedFiles(),
  ]);
}

export async function refreshAccount(): Promise<void> {
  const { accessToken } = useSignInState.getState();
  const account = await getAccount();
  if (useSignInState.getState().accessToken === accessToken) useSignInState.setState({ account });
}
