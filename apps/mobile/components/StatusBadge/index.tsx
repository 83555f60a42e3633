import type { TripKind, TripStatus } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import type { Signal } from '@/constants/theme';

const SIGNALS: Partial<Record<TripStatus, Signal>> = {
  requested: 'warning',
  searching: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'danger',
  declined: 'danger',
  no_driver: 'danger',
};

export function StatusBadge({ kind, status }: { kind: TripKind; status: TripStatus }): ReactNode {
  const { t } = useTranslation();
  // In Spanish these two agree with the kind of trip.
  const label =
    status === 'completed' || status === 'cancelled'
      ? t(`common.status.${status}`, { context: kind })
      : t(`common.status.${status}`);
  return <Badge label={label} signal={SIGNALS[status] ?? 'accent'} />;
}
