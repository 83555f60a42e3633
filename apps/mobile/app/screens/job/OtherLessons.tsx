import { dateAt, endOfDay } from '@dlt/domain/calendar';
import type { Lesson } from '@dlt/domain/contract/trips';
import { lessonEnd } from '@dlt/domain/jobTimes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Heading } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

/** The rest are in the Diary. */
const SHOWN_AHEAD = 3;

/** Confirmed lessons that were never started, and the next few after today. */
export function OtherLessons({ lessons, now }: { lessons: Lesson[]; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useRegion();
  const confirmed = lessons.filter(({ status }) => status === 'confirmed');
  const midnight = endOfDay(dateAt(now, timeZone), timeZone);

  return (
    <>
      <Lessons
        title={t('job.run.toRecord')}
        lessons={confirmed.filter((lesson) => lessonEnd(lesson) <= now)}
      />
      <Lessons
        title={t('job.run.comingUp')}
        lessons={confirmed.filter(({ start }) => new Date(start) >= midnight).slice(0, SHOWN_AHEAD)}
      />
    </>
  );
}

function Lessons({ title, lessons }: { title: string; lessons: Lesson[] }): ReactNode {
  const { dayAndTime } = useFormats();
  const { navigate } = useNavigation();
  if (lessons.length === 0) return null;

  return (
    <Column gap={0}>
      <Heading>{title}</Heading>
      {lessons.map(({ id, start, customer, pickup }) => (
        <ListRow
          key={id}
          icon="school-outline"
          title={dayAndTime(start)}
          detail={[customer?.name, pickup?.label].filter(Boolean).join(' · ')}
          onPress={() => navigate('Job', { tripId: id })}
        />
      ))}
    </Column>
  );
}
