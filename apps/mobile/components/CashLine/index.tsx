import { shortfallOf } from '@dlt/domain/cash';
import type { Trip } from '@dlt/domain/contract/trips';
import { UNFINISHED } from '@dlt/domain/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { cashDueOf } from '@/utils/trips';

/** What a trip costs and, once it is completed, whether that was paid. Both sides see the same. */
export function CashLine({ trip, large }: { trip: Trip; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const completed = trip.status === 'completed';
  if (!completed && !UNFINISHED.includes(trip.status)) return null;

  const due = cashDueOf(trip);
  return (
    <Row wrap>
      <Row style={{ flexShrink: 1 }}>
        <Icon name="cash-outline" size={large ? 28 : 18} />
        <Text size={large ? 'display' : 'small'} weight="semibold">
          {due !== null
            ? t('trips.cash.due', { amount: money(due) })
            : trip.kind === 'ride' &&
              t('trips.cash.estimate', { amount: money(trip.fareEstimate) })}
        </Text>
      </Row>
      {completed && <Payment due={due} received={trip.cashReceived} />}
    </Row>
  );
}

function Payment({ due, received }: { due: number | null; received: number | null }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { currency } = useRegion();
  if (due === null || received === null) return <Badge label={t('trips.cash.unrecorded')} />;

  const short = shortfallOf({ cashDue: due, cashReceived: received }, currency);
  return short > 0 ? (
    <Badge signal="warning" label={t('trips.cash.short', { amount: money(short) })} />
  ) : (
    <Badge signal="success" icon="checkmark" label={t('trips.cash.paid')} />
  );
}
