import { AGREED } from '@dlt/domain/statuses';
import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, visibleData } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useGetTripQuery } from '@/store/trips';
import { JobPanel } from './JobPanel';

/** A job that can be worked on. Any other trip gives way to its details. */
export function JobScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId } = route.params;
  const query = useGetTripQuery({ params: { id: tripId } });
  const trip = visibleData(query);
  const isWorkable = trip && AGREED.includes(trip.status);
  const givesWay = useIsFocused() && isWorkable === false && !query.isFetching;

  useEffect(() => {
    if (givesWay) navigation.dispatch(StackActions.popTo('Trip', { tripId }));
  }, [givesWay, navigation, tripId]);

  return (
    <Screen bleed={isWorkable} title={t(trip ? `common.tripKind.${trip.kind}` : 'job.title')}>
      <Loaded query={query}>{(job) => isWorkable && <JobPanel trip={job} />}</Loaded>
    </Screen>
  );
}
