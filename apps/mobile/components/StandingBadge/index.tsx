import type { Standing } from '@dlt/domain/contract/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Signal } from '@/constants/theme';

export const STANDING_LOOKS: Record<Standing, { signal: Signal; icon: IconName }> = {
  pending: { signal: 'neutral', icon: 'hourglass-outline' },
  verified: { signal: 'success', icon: 'shield-checkmark-outline' },
  expiring: { signal: 'warning', icon: 'time-outline' },
  lapsed: { signal: 'danger', icon: 'alert-circle-outline' },
  rejected: { signal: 'danger', icon: 'close-circle-outline' },
  withdrawn: { signal: 'danger', icon: 'remove-circle-outline' },
};

export function StandingBadge({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STANDING_LOOKS[standing]} label={t(`onboarding.badge.${standing}`)} />;
}
