import type { Trip } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { otherSideOf } from '@/utils/trips';

/** What a request is waiting for, or who ended a trip and why. */
export function TripOutcome({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const me = useMe();
  const { status, side, expiresAt, endCause, cancelledBy, cancelReason } = trip;
  if (status === 'requested' && side === 'customer' && expiresAt) {
    return (
      <Callout
        icon="hourglass-outline"
        message={t('trips.awaitingAnswer', { time: dayAndTime(expiresAt) })}
      />
    );
  }

  const name = otherSideOf(trip)?.name;
  const byWhom =
    status === 'cancelled' &&
    cancelledBy &&
    t(cancelledBy === me.id ? 'trips.endedBy.me' : 'trips.endedBy.other', { name });
  const message = [
    endCause ? t(`trips.cause.${endCause}`) : byWhom,
    cancelReason && cancelReason !== endCause && t('trips.reasonGiven', { reason: cancelReason }),
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Callout message={message} /> : null;
}
