import type { Reply } from '@dlt/domain/contract';
import { ABOARD } from '@dlt/domain/statuses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { announce } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Empty } from '@/components/Empty';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { useFormats } from '@/hooks/useFormats';
import { useCloseTripMutation, useTripsUnderWayPagesInfiniteQuery } from '@/store/verification';
import { Entry } from './Entry';
import { KEPT_FRESH } from './keptFresh';

type TripUnderWay = Reply<'listTripsUnderWay'>['items'][number];

export function TripsUnderWay(): ReactNode {
  const { t } = useTranslation();
  const query = useTripsUnderWayPagesInfiniteQuery({ query: {} }, KEPT_FRESH);
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      empty={<Empty icon="car-outline" message={t('operator.trips.empty')} />}
      row={(trip) => <TripEntry {...trip} />}
    />
  );
}

function TripEntry({
  id,
  kind,
  status,
  providerName,
  customerName,
  expectedEnd,
  overdue,
}: TripUnderWay): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [closing, setClosing] = useState(false);
  const [closeTrip] = useCloseTripMutation();
  const people = t('operator.trips.people', {
    provider: providerName ?? '',
    customer: customerName ?? '',
  });

  async function close(reason = ''): Promise<void> {
    await closeTrip({ params: { id }, body: { reason } }).unwrap();
    announce({ message: t('operator.trips.closed') });
  }

  return (
    <Entry
      title={people}
      subtitle={`${t(`common.tripKind.${kind}`)} · ${t(`common.status.${status}`)}`}
      detail={t('operator.trips.due', { when: formats.dayAndTime(expectedEnd) })}
    >
      <Row wrap gap={12} style={{ flexShrink: 1 }}>
        {overdue && (
          <Badge signal="danger" icon="time-outline" label={t('operator.trips.overdue')} />
        )}
        <Button
          online
          variant="outlined"
          label={t('operator.trips.close')}
          onPress={() => setClosing(true)}
        />
      </Row>
      <ConfirmSheet
        danger
        reason="required"
        open={closing}
        onClose={() => setClosing(false)}
        title={people}
        message={t(ABOARD.includes(status) ? 'operator.trips.completes' : 'operator.trips.cancels')}
        confirmLabel={t('operator.trips.close')}
        onConfirm={close}
      />
    </Entry>
  );
}
