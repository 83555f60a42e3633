import type { Trip } from '@dlt/domain/contract/trips';
import { isEarlyToSetOff } from '@dlt/domain/jobTimes';
import { nextStatus } from '@dlt/domain/lifecycle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SwipeConfirm } from '@/components/SwipeConfirm';
import { serverNow } from '@/config/serverClock';
import { useFormats } from '@/hooks/useFormats';
import { useLocationFirst } from '@/hooks/useLocationFirst';
import type { job } from '@/locales/en/job';
import { failureOf } from '@/utils/failure';
import { startOf } from '@/utils/trips';
import { CompletionSheet } from './CompletionSheet';
import { PickupCodeSheet } from './PickupCodeSheet';
import { useMove } from './useMove';

/** The swipe that takes a job forward, with whatever that step must ask first. */
export function NextStep({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const move = useMove(trip);
  const { mayShare, explanation } = useLocationFirst(t('job.cannotSetOff'));
  const [asking, setAsking] = useState<'early' | 'code' | 'cash'>();
  const close = (): void => setAsking(undefined);
  const status = nextStatus(trip) as keyof typeof job.step;
  const start = new Date(startOf(trip));

  async function step(): Promise<unknown> {
    if (status === 'completed') return setAsking('cash');
    if (status === 'en_route' && !(await mayShare())) return;
    if (status === 'en_route' && isEarlyToSetOff(start, serverNow())) return setAsking('early');
    // Only the server knows whether the customer has just confirmed on their own phone.
    return move({ status }).catch((error: unknown) =>
      failureOf(error).field === 'pickupCode' ? setAsking('code') : announceFailure(error),
    );
  }

  return (
    <>
      <SwipeConfirm label={t(`job.step.${status}`)} onConfirm={step} />
      <ConfirmSheet
        open={asking === 'early'}
        onClose={close}
        title={t('job.early.title')}
        message={t('job.early.message', { start: dayAndTime(start) })}
        confirmLabel={t('job.early.confirm')}
        onConfirm={() => move({ status: 'en_route' })}
      />
      <PickupCodeSheet
        open={asking === 'code'}
        onClose={close}
        locked={trip.pickupCheck === 'locked'}
        onStart={(pickupCode) => move({ status, pickupCode })}
      />
      <CompletionSheet trip={trip} open={asking === 'cash'} onClose={close} />
      {explanation}
    </>
  );
}
