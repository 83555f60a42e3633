import type { Trip } from '@dlt/domain/contract/trips';
import { cancelNeedsReason, FREE_CHANGE_HOURS } from '@dlt/domain/lifecycle';
import { SECOND } from '@dlt/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetProps } from '@/components/Sheet';
import { useNow } from '@/hooks/useNow';
import { useChangeStatusMutation } from '@/store/trips';

interface CancelTripSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  trip: Trip;
  onCancelled?: () => void;
}

/** Cancels a lesson or a ride from either side, asking why when the rules need a reason. */
export function CancelTripSheet(props: CancelTripSheetProps): ReactNode {
  return props.open ? <Question {...props} /> : null;
}

function Question({ trip, onClose, onCancelled }: CancelTripSheetProps): ReactNode {
  const { t } = useTranslation();
  const [changeStatus] = useChangeStatusMutation();
  const { id, kind, side } = trip;
  const needsReason = cancelNeedsReason(trip, useNow(SECOND));

  function consequence(): string {
    if (kind === 'ride' && side === 'customer') return t('job.cancel.asRider');
    if (kind === 'ride') return t(needsReason ? 'job.cancel.midRide' : 'job.cancel.asDriver');
    if (side === 'provider') return t('job.cancel.asInstructor');
    return needsReason
      ? t('job.cancel.shortNotice', { hours: FREE_CHANGE_HOURS })
      : t('job.cancel.asLearner');
  }

  return (
    <ConfirmSheet
      open
      danger
      onClose={onClose}
      title={t(`job.cancel.${kind}.title`)}
      message={consequence()}
      reason={needsReason ? 'required' : side === 'provider' ? 'optional' : undefined}
      confirmLabel={t(`job.cancel.${kind}.confirm`)}
      dismissLabel={t(`job.cancel.${kind}.keep`)}
      onConfirm={(reason) =>
        changeStatus({ params: { id }, body: { status: 'cancelled', reason } })
          .unwrap()
          .then(onCancelled)
      }
    />
  );
}
