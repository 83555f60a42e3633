import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Destination } from '@/device/notifications/types';
import { useMarkReadMutation } from '@/store/inbox';

/** What a tap does, on a banner, in the inbox or in the system's tray. */
export function useOpenNotification(): (destination: Destination) => void {
  const linkTo = useLinkTo();
  const [markRead] = useMarkReadMutation();
  return useCallback(
    ({ id, link }) => {
      if (id) void markRead({ body: { ids: [id] } });
      linkTo(`/app${link ?? '/inbox'}`);
    },
    [linkTo, markRead],
  );
}
