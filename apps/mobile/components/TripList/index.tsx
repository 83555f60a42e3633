import type { Side } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { TripCard } from '@/components/TripCard';
import { GUTTER } from '@/constants/theme';
import { useTripPagesInfiniteQuery } from '@/store/trips';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';

const PERIODS = ['upcoming', 'past'] as const;

type Period = (typeof PERIODS)[number];
type ListRoutes = { list: { when?: Period } | undefined };

interface TripListProps {
  side: Side;
  opensOn?: Period;
  /** What to offer when the list is empty. */
  actions?: ReactNode;
}

/** One side's lessons and rides. It fills a `bleed` screen. */
export function TripList({ side, opensOn = 'upcoming', actions }: TripListProps): ReactNode {
  const { t } = useTranslation();
  // Kept in the route, so that arriving with a new booking starts at Upcoming again.
  const when = useRoute<RouteProp<ListRoutes>>().params?.when ?? opensOn;
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  const trips = useTripPagesInfiniteQuery({ query: { when, side, limit: 20 } });

  return (
    <>
      <View style={{ paddingHorizontal: GUTTER, paddingTop: 12 }}>
        <Pill
          label={t('trips.period')}
          options={PERIODS.map((value) => ({ value, label: t(`trips.${value}`) }))}
          value={when}
          onChange={(value) => navigation.setParams({ when: value })}
        />
      </View>
      <PagedList
        key={when}
        query={trips}
        keyOf={(trip) => trip.id}
        row={(trip) => <TripCard trip={trip} />}
        empty={
          <Empty icon="calendar-outline" message={t(`trips.none.${when}`)}>
            {actions}
          </Empty>
        }
      />
    </>
  );
}
