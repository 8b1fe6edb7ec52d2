import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listFees, type FeeQuote, type PackageSize, type Vehicle } from '@/api/generated';

export function useFeeQuotes(): UseQueryResult<FeeQuote[]> {
  return useQuery({ queryKey: ['feeQuotes'], queryFn: async () => (await listFees()).items });
}

/** A vehicle that cannot carry the size has no quote. */
export function findQuote(
  quotes: FeeQuote[],
  vehicle: Vehicle,
  size: PackageSize,
): FeeQuote | undefined {
  return quotes.find((quote) => quote.vehicle === vehicle && quote.size === size);
}
