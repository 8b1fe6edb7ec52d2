import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getCashReport,
  getMonthlySpend,
  getWallet,
  listTransactions,
  type CashReport,
  type MonthlySpend,
  type TransactionResponse,
  type WalletResponse,
} from '@/api/generated';
import { CURSOR_PAGINATION, queryClient, refreshQueries } from '@/api/queryClient';
import type { PagedQuery } from '@/components/PagedList';
import { getCurrentMonth } from '@/utils/kuwaitTime';

const QUERY_KEY = 'wallet';

export function useWallet(): UseQueryResult<WalletResponse> {
  return useQuery({ queryKey: [QUERY_KEY, 'totals'], queryFn: getWallet });
}

export function useMonthlySpend(month: string): UseQueryResult<MonthlySpend> {
  return useQuery({
    queryKey: [QUERY_KEY, 'spend', month],
    queryFn: () => getMonthlySpend({ month }),
  });
}

export function useTransactions(month: string): PagedQuery<TransactionResponse> {
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'transactions', month],
    queryFn: ({ pageParam }) => listTransactions({ month, cursor: pageParam }),
    ...CURSOR_PAGINATION,
  });
}

/** Whether one of the latest transactions is a top-up that may already have been paid. */
export function useHasPendingTopUp(): boolean {
  const transactions = useTransactions(getCurrentMonth()).data?.pages[0]?.items ?? [];
  return transactions.some(({ type, state }) => type === 'topup' && state === 'pending');
}

export function useCashReport(period: string): UseQueryResult<CashReport> {
  return useQuery({
    queryKey: [QUERY_KEY, 'cash', period],
    queryFn: () => getCashReport({ period }),
  });
}

export function refreshWallet(): Promise<void> {
  return refreshQueries({ queryKey: [QUERY_KEY] });
}

export function isCachedBalanceStale(balanceKwd: string): boolean {
  const cachedWallet = queryClient.getQueryData<WalletResponse>([QUERY_KEY, 'totals']);
  return cachedWallet !== undefined && cachedWallet.balance_kwd !== balanceKwd;
}
