import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/config/i18n';
import type { Alert, Destination, Tray } from './types';

export const INBOX_TASK = 'check-inbox';

/** The least that either system allows. */
const CHECK_EVERY_MINUTES = 15;
const channelId = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows no permission prompt until the app has a channel. iOS ignores the call.
const makeChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

async function post(
  { id, title, body, opens }: Alert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: true, data: opens };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

let lastChange: Promise<void> = Promise.resolve();

/** Keeps changes from interleaving. One that fails, as for want of permission, is let go. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
}

export const tray: Tray = {
  mayAskUnprompted: true,

  async access() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  ask: () => makeChannel().then(() => Notifications.requestPermissionsAsync()),

  startChecking: () =>
    inTurn(async () => {
      await makeChannel();
      await BackgroundTask.registerTaskAsync(INBOX_TASK, { minimumInterval: CHECK_EVERY_MINUTES });
    }),

  show: (alert) => inTurn(() => post(alert, { channelId })),

  schedule: (group, alerts) =>
    inTurn(async () => {
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(group))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      for (const alert of alerts) {
        await post(
          { ...alert, id: `${group}:${alert.id}` },
          { type, date: Date.now() + alert.delay, channelId },
        );
      }
    }),

  onTap(open) {
    function handle(tap: Notifications.NotificationResponse | null): void {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      open(tap.notification.request.content.data as Destination);
    }
    // The tap that launched the app came before there was anything to hear it.
    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },

  clear: () =>
    inTurn(async () => {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        BackgroundTask.unregisterTaskAsync(INBOX_TASK),
      ]);
    }),
};
