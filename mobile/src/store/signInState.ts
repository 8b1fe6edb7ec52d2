import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AccountResponse } from '@/api/generated';

type SignInState = {
  /** Persisted by the AccessTokenStorage service, never in AsyncStorage. */
  accessToken: string | null;
  account: AccountResponse | null;
  /** The sequence number of the last status event that this phone has handled. */
  eventCursor: number;
  /** The newest status event that the Activity screen has shown. */
  lastReadSequence: number;
  /** Whether the server ended the last sign-in. */
  hasExpired: boolean;
};

export const SIGNED_OUT_STATE: SignInState = {
  accessToken: null,
  account: null,
  eventCursor: 0,
  lastReadSequence: 0,
  hasExpired: false,
};

export const useSignInState = create<SignInState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: 'sign-in',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, eventCursor, lastReadSequence }) => ({
      account,
      eventCursor,
      lastReadSequence,
    }),
    skipHydration: true,
  }),
);

export function useIsOwner(): boolean {
  return useSignInState((state) => state.account?.membership?.role === 'owner');
}
