import { NO_SHOW, type Trip } from '@dlt/domain/contract/trips';
import { noShowFrom } from '@dlt/domain/jobTimes';
import { mayMove } from '@dlt/domain/lifecycle';
import { SECOND } from '@dlt/domain/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CancelTripSheet } from '@/components/CancelTripSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Layout';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { startOf } from '@/utils/trips';
import { CompletionSheet } from './CompletionSheet';
import { useMove } from './useMove';
import { useShowDashboard } from './useShowDashboard';

/** What a provider can do when a job does not go straight ahead. */
export function OtherSteps({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { time } = useFormats();
  const now = useNow(SECOND);
  const move = useMove(trip);
  const showDashboard = useShowDashboard();
  const [asking, setAsking] = useState<'record' | 'noShow' | 'cancel'>();
  const close = (): void => setAsking(undefined);

  const start = new Date(startOf(trip));
  const noShowAt =
    trip.status === 'arrived' && trip.arrivedAt
      ? noShowFrom(trip.kind, start, new Date(trip.arrivedAt))
      : null;

  return (
    <Row wrap gap={0} justify="space-evenly">
      {trip.status === 'confirmed' && now >= start && (
        <Button variant="quiet" label={t('job.record')} onPress={() => setAsking('record')} />
      )}
      {noShowAt && (
        <Button
          variant="quiet"
          disabled={now < noShowAt}
          label={
            now < noShowAt ? t('job.noShow.from', { time: time(noShowAt) }) : t('job.noShow.report')
          }
          onPress={() => setAsking('noShow')}
        />
      )}
      {mayMove(trip, 'confirmed', 'provider') && (
        <Button
          online
          variant="quiet"
          label={t('job.undoSetOff')}
          onPress={() => move({ status: 'confirmed' }).catch(announceFailure)}
        />
      )}
      {mayMove(trip, 'cancelled', 'provider') && (
        <Button
          variant="quietDanger"
          label={t(`job.cancel.${trip.kind}.confirm`)}
          onPress={() => setAsking('cancel')}
        />
      )}

      <CompletionSheet trip={trip} open={asking === 'record'} onClose={close} />
      <ConfirmSheet
        danger
        open={asking === 'noShow'}
        onClose={close}
        title={t('job.noShow.title')}
        message={t('job.noShow.message')}
        confirmLabel={t('job.noShow.confirm')}
        onConfirm={() => move({ status: 'cancelled', reason: NO_SHOW }).then(showDashboard)}
      />
      <CancelTripSheet
        trip={trip}
        open={asking === 'cancel'}
        onClose={close}
        onCancelled={showDashboard}
      />
    </Row>
  );
}
