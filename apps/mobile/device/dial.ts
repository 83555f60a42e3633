import { Linking } from 'react-native';
import { announce } from '@/components/Banner';
import { i18n } from '@/config/i18n';

/** Opens the dialler. A device that cannot make calls shows the number in its place. */
export function dial(phone: string): void {
  // The 0 of "+44 (0)20" is dialled only without the country code.
  const digits = phone.replace(/^(\(?(?:\+|00)\d+\D*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() =>
    announce({ signal: 'warning', message: i18n.t('tracking.cannotDial', { phone }) }),
  );
}
