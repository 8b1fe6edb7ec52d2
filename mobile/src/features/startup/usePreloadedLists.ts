import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCustomers } from '@/features/customers/customerQueries';
import { useFeeQuotes } from '@/features/orders/feeQuotes';
import { prefetchOrderTabs } from '@/features/orders/orderQueries';
import { usePickupLocations } from '@/features/pickups/pickupQueries';

/** Loads lists before they are opened, so that New order opens at once and all work offline. */
export function usePreloadedLists(): void {
  const isRestoringCache = useIsRestoring();
  usePickupLocations();
  useFeeQuotes();
  useCustomers('');
  useEffect(() => {
    if (!isRestoringCache) prefetchOrderTabs();
  }, [isRestoringCache]);
}
