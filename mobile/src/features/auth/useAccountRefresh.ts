import { useQuery } from '@tanstack/react-query';
import { SHORT_LIVED_QUERY } from '@/api/queryClient';
import { refreshAccount } from './signInLifecycle';

/** Updates the stored account at start, on reconnecting and on returning to the foreground. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: ['account'],
    queryFn: () => refreshAccount().then(() => null),
    ...SHORT_LIVED_QUERY,
  });
}
