import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

export function CertifiedBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge signal="accent" icon="shield-checkmark-outline" label={t('booking.certified')} />;
}
