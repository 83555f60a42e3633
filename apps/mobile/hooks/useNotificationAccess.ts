import { useCallback } from 'react';
import { tray } from '@/device/notifications/tray';
import type { NotificationAccess } from '@/device/notifications/types';
import { useNotificationAccessQuery } from '@/store/device';

export function useNotificationAccess(): { access?: NotificationAccess; ask: () => void } {
  const { data: access, refetch } = useNotificationAccessQuery();
  const ask = useCallback(() => void tray.ask().then(refetch), [refetch]);
  return { access, ask };
}
