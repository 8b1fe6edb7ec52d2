import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listPickupLocations, type PickupLocationResponse } from '@/api/generated';
import { refreshQueries } from '@/api/queryClient';

const QUERY_KEY = ['pickups'];

/** The default location is first. */
export function usePickupLocations(): UseQueryResult<PickupLocationResponse[]> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await listPickupLocations()).items,
  });
}

export function refreshPickupLocations(): Promise<void> {
  return refreshQueries({ queryKey: QUERY_KEY });
}
