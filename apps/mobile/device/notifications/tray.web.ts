import type { Destination, NotificationAccess, Tray } from './types';

const shown = new Set<Notification>();
const tapListeners = new Set<(destination: Destination) => void>();

async function access(): Promise<NotificationAccess> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

// A closed page can neither check nor remind.
const nothing = async (): Promise<void> => {};

export const tray: Tray = {
  mayAskUnprompted: false,
  access,
  ask: () => Notification.requestPermission(),
  startChecking: nothing,
  schedule: nothing,

  async show({ id, title, body, opens }) {
    if ((await access()) !== 'granted') return;
    try {
      const notification = new Notification(title, { body, tag: id });
      shown.add(notification);
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapListeners.forEach((open) => open(opens));
      };
    } catch {
      // Browsers on phones let only a service worker notify. The inbox still has it.
    }
  },

  onTap(open) {
    tapListeners.add(open);
    return () => tapListeners.delete(open);
  },

  clear: async () => shown.forEach((notification) => notification.close()),
};
