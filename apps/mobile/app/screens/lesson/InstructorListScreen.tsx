import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { PlaceBox } from '@/components/Form/PlaceBox';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useInstructorPagesInfiniteQuery } from '@/store/lessons';
import { InstructorFilters, type Filters } from './InstructorFilters';
import { InstructorSummary } from './InstructorSummary';
import { useLessonPickup } from './useLessonPickup';

export function InstructorListScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const pickup = useLessonPickup();
  const [filters, setFilters] = useState<Filters>({ sort: 'soonest' });
  const instructors = useInstructorPagesInfiniteQuery({
    query: { ...filters, ...pickup.area, limit: 20 },
  });
  const { sort, ...limits } = filters;

  return (
    <Screen bleed title={t('booking.instructors')}>
      <PagedList
        query={instructors}
        keyOf={({ id }) => id}
        header={
          <Column>
            <PlaceBox
              label={t('trips.pickup')}
              hint={pickup.place ? undefined : t('booking.pickupHint')}
              value={pickup.place}
              onChange={(place, note) => pickup.choose({ place, note })}
            />
            <InstructorFilters filters={filters} onChange={setFilters} />
          </Column>
        }
        row={(instructor) => (
          <Card
            onPress={() =>
              navigate('Instructor', {
                instructorId: instructor.id,
                ...(filters.date && { day: filters.date }),
              })
            }
          >
            <InstructorSummary instructor={instructor} />
          </Card>
        )}
        empty={
          Object.values(limits).some((limit) => limit !== undefined) ? (
            <Empty icon="funnel-outline" message={t('booking.none.matching')}>
              <Button
                variant="outlined"
                label={t('booking.filter.clearAll')}
                onPress={() => setFilters({ sort })}
              />
            </Empty>
          ) : (
            <Empty
              icon="school-outline"
              message={t(pickup.place ? 'booking.none.covering' : 'booking.none.atAll')}
            />
          )
        }
      />
    </Screen>
  );
}
