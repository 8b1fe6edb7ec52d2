import type { ReactNode } from 'react';
import { usePushSetup } from '@/features/alerts/usePushSetup';
import { useAccountRefresh } from '@/features/auth/useAccountRefresh';
import { useLiveOrders } from '@/features/orders/useLiveOrders';
import { PrintHost } from '@/features/printing/PrintHost';
import { usePreloadedLists } from '@/features/startup/usePreloadedLists';
import { TopUpSheetHost } from '@/features/wallet/TopUpSheet';

/** What runs on every screen for as long as a member is signed in. */
export function MemberSession(): ReactNode {
  useAccountRefresh();
  useLiveOrders();
  usePreloadedLists();
  usePushSetup();
  return (
    <>
      <TopUpSheetHost />
      <PrintHost />
    </>
  );
}
