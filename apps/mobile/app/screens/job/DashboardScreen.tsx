import { UNDER_WAY } from '@dlt/domain/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, visibleData } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useAccount';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import { BetweenRides } from './BetweenRides';
import { JobPanel } from './JobPanel';
import { TodaysRun } from './TodaysRun';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { providerKind } = useMe();
  const upcoming = useUpcomingTrips('provider');

  return (
    <Screen bleed={visibleData(upcoming) !== undefined} title={t('shell.tabs.Dashboard')}>
      <Loaded query={upcoming}>
        {(trips) => {
          const job = trips.find(({ status }) => UNDER_WAY.includes(status));
          if (job) return <JobPanel key={job.id} trip={job} />;
          if (providerKind === 'driver') return <BetweenRides />;
          return <TodaysRun upcoming={trips.filter((trip) => trip.kind === 'lesson')} />;
        }}
      </Loaded>
    </Screen>
  );
}
