import type { Notification } from '@dlt/domain/contract/notifications';
import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { announce } from '@/components/Banner';
import { isInForeground } from '@/device/foreground';
import { haptics } from '@/device/haptics';
import { callsForAttention, gateway, receiveInbox } from '@/device/notifications/gateway';
import { tray } from '@/device/notifications/tray';
import { useMe } from '@/hooks/useAccount';
import { useInForeground } from '@/hooks/useInForeground';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useAppDispatch } from '@/store';
import { api, type Tag } from '@/store/api';
import { useLiveInboxQuery, useMarkReadMutation } from '@/store/inbox';
import { isSetback } from '@/utils/notifications';
import { ScheduledAlerts } from './ScheduledAlerts';

const ABOUT_A_TRIP: Tag[] = ['Inbox', 'Trips', 'Diary', 'Cash', 'Family'];
// A change of standing can cancel trips too.
const ABOUT_THE_ACCOUNT: Tag[] = [...ABOUT_A_TRIP, 'Me', 'Provider', 'Operator'];

/** Waits on the inbox, shows what arrives as a banner, and refreshes the data that it concerns. */
export function InboxWatcher(): ReactNode {
  const { id: userId } = useMe();
  const dispatch = useAppDispatch();
  const { data: firstPage } = useLiveInboxQuery({ query: {} });
  const [markRead] = useMarkReadMutation();
  const open = useOpenNotification();
  const inForeground = useInForeground();
  const trayShows = useNotificationAccess().access === 'granted';
  const navigation = use(NavigationContainerRefContext);
  const missed = useRef<Notification>(null);

  function showBanner(notification: Notification): void {
    const { id, type, title, body } = notification;
    // An offer shows itself, in a sheet.
    if (type === 'ride_offer') return void markRead({ body: { ids: [id] } });

    const signal = isSetback(notification) ? 'warning' : 'success';
    announce({ title, message: body, signal, onPress: () => open(notification) });
    haptics.attention();
  }

  const onReceive = useEffectEvent((notification: Notification) => {
    dispatch(api.util.invalidateTags(notification.tripId ? ABOUT_A_TRIP : ABOUT_THE_ACCOUNT));
    if (!callsForAttention(notification)) return;
    if (isInForeground()) showBanner(notification);
    else if (!trayShows) missed.current = notification;
  });

  const onReturn = useEffectEvent(() => {
    if (missed.current) showBanner(missed.current);
    missed.current = null;
  });

  useEffect(() => {
    if (inForeground) onReturn();
  }, [inForeground]);

  useEffect(() => {
    void gateway.register(userId);
    return gateway.onReceive((notification) => onReceive(notification));
  }, [userId]);

  useEffect(() => {
    if (firstPage) void receiveInbox(firstPage);
  }, [firstPage]);

  // The navigator around this mounts after it, and would drop the tap that launched the app.
  const canNavigate = useSyncExternalStore(
    (changed) => navigation?.addListener('ready', changed) ?? (() => {}),
    () => navigation?.isReady(),
  );
  useEffect(() => (canNavigate ? tray.onTap(open) : undefined), [canNavigate, open]);

  return <ScheduledAlerts />;
}
