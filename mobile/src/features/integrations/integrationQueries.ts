import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  listApiTokens,
  listWebhookDeliveries,
  listWebhooks,
  type ApiTokenResponse,
  type WebhookDeliveryResponse,
  type WebhookResponse,
} from '@/api/generated';
import { CURSOR_PAGINATION, refreshQueries, SHORT_LIVED_QUERY } from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';

const QUERY_KEY = 'integrations';
const LOG_POLL_INTERVAL_MS = 5_000;

export function useApiTokens(): UseQueryResult<ApiTokenResponse[]> {
  return useQuery({
    queryKey: [QUERY_KEY, 'tokens'],
    queryFn: async () => (await listApiTokens()).items,
  });
}

export function useWebhooks(): UseQueryResult<WebhookResponse[]> {
  return useQuery({
    queryKey: [QUERY_KEY, 'webhooks'],
    queryFn: async () => (await listWebhooks()).items,
  });
}

export function useDeliveryLog(webhookId: string): PagedQuery<WebhookDeliveryResponse> {
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'deliveries', webhookId],
    queryFn: ({ pageParam }) => listWebhookDeliveries(webhookId, { cursor: pageParam }),
    refetchInterval: LOG_POLL_INTERVAL_MS,
    ...CURSOR_PAGINATION,
    ...SHORT_LIVED_QUERY,
  });
}

export function refreshIntegrations(): Promise<void> {
  return refreshQueries({ queryKey: [QUERY_KEY] });
}
