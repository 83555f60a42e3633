import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TripList } from '@/components/TripList';
import { useShowDashboard } from './useShowDashboard';

export function JobListScreen(): ReactNode {
  const { t } = useTranslation();
  const showDashboard = useShowDashboard();
  return (
    <Screen bleed title={t('shell.tabs.Jobs')}>
      <TripList
        side="provider"
        // Rides are not booked ahead, and the one under way is on the Dashboard.
        opensOn="past"
        actions={
          <Button variant="outlined" label={t('job.openDashboard')} onPress={showDashboard} />
        }
      />
    </Screen>
  );
}
