import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { askForAlways, watchLocationAccess } from '@/device/location/access';
import { pingProblem, startPinging, stopPinging } from '@/device/location/pinger';
import { useInForeground } from '@/hooks/useInForeground';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useObservable } from '@/hooks/useObservable';
import { useRemembered } from '@/hooks/useRemembered';
import { useAppDispatch } from '@/store';
import { api } from '@/store/api';
import { useReasonsToPing } from './useReasonsToPing';

/** The one place that starts and stops this phone's pings. */
export function LocationSharing(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasons = useReasonsToPing();
  const { access, canShare, ask } = useLocationAccess();
  const inForeground = useInForeground();
  const serverDisagrees = useObservable(pingProblem) === 'not_sharing';
  const [offeredAlways, setOfferedAlways] = useRemembered<boolean>('offeredAlways');

  useEffect(() => watchLocationAccess(), []);

  useEffect(() => {
    // Opening the app without a connection must not end the pings of a job that is under way.
    if (reasons === undefined || access === undefined) return;
    if (reasons && canShare) startPinging();
    else void stopPinging();
    // The system may have ended the updates meanwhile, so each return starts them again.
  }, [reasons, access, canShare, inForeground]);

  useEffect(() => {
    if (reasons && access === 'unasked') void ask();
  }, [reasons, access, ask]);

  useEffect(() => {
    if (serverDisagrees) dispatch(api.util.invalidateTags(['Provider', 'Trips', 'Family']));
  }, [serverDisagrees, dispatch]);

  return (
    <ConfirmSheet
      local
      open={Boolean(reasons) && access === 'whileInUse' && !offeredAlways}
      title={t('location.always.title')}
      message={t('location.always.message')}
      confirmLabel={t('location.always.allow')}
      onConfirm={askForAlways}
      onClose={() => setOfferedAlways(true)}
    />
  );
}
