import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listMembers, type MemberResponse } from '@/api/generated';
import { refreshQueries } from '@/api/queryClient';

const QUERY_KEY = ['members'];

export function useMembers(): UseQueryResult<MemberResponse[]> {
  // An invitation is accepted on another phone, so each visit reads the list again.
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await listMembers()).items,
    staleTime: 0,
  });
}

export function refreshMembers(): Promise<void> {
  return refreshQueries({ queryKey: QUERY_KEY });
}
