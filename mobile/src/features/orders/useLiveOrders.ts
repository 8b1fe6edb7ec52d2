import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '@/api/connectivity';
import { EventConnection } from '@/api/EventConnection';
import { subscribeToEvents } from '@/api/eventFeed';
import { useServices } from '@/services/services';
import { applyEventBatch } from './orderCache';

/** Holds the app's one event connection, while the app is online and in the foreground. */
export function useLiveOrders(): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isRestoringCache = useIsRestoring();

  useEffect(() => subscribeToEvents(applyEventBatch), []);

  useEffect(() => {
    if (!isOnline || !isForeground || isRestoringCache) return;
    const connection = new EventConnection(apiUrl);
    connection.open();
    return () => connection.close();
  }, [apiUrl, isOnline, isForeground, isRestoringCache]);
}
