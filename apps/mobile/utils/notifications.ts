import type { Notification } from '@dlt/domain/contract/notifications';
import type { IconName } from '@/components/Icon';

// A notification's type starts with its subject and ends with what happened: `lesson_cancelled`.

const SETBACK =
  /(cancelled|declined|searching|no_driver|late|overdue|locked|offline|rejected|withdrawn|expiring|expired)$/;

const ICONS: Record<string, IconName> = {
  lesson: 'school-outline',
  family: 'people-outline',
  provider: 'shield-checkmark-outline',
};

export const isSetback = ({ type }: Notification): boolean => SETBACK.test(type);

export function iconOf(notification: Notification): IconName {
  if (isSetback(notification)) return 'alert-circle-outline';
  const [subject = ''] = notification.type.split('_');
  return ICONS[subject] ?? (notification.tripId ? 'car-outline' : 'notifications-outline');
}
