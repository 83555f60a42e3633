import { dateAt } from '@dlt/domain/calendar';
import type { RunStop } from '@dlt/domain/contract/availability';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import type { Block } from './grid/layout';

interface BlockWords {
  /** The learner, the entry's title, or else the kind of time. */
  name: string;
  what: string;
  hours: string;
  spoken: string;
}

export function useBlockWords({ kind, stop, start, end }: Block): BlockWords {
  const { t } = useTranslation();
  const { time, day } = useFormats();
  const what =
    stop?.lesson?.status === 'completed' ? t('common.status.completed') : t(`diary.kinds.${kind}`);
  const name = stop?.title ?? stop?.lesson?.customer?.name ?? what;
  const hours = `${time(new Date(start))}–${time(new Date(end))}`;
  return { name, what, hours, spoken: `${name}, ${what}, ${day(new Date(start))}, ${hours}` };
}

export function useOpenStop(): (stop: RunStop) => void {
  const { navigate } = useNavigation();
  const { timeZone } = useRegion();
  return ({ id, lesson, start }) =>
    lesson
      ? navigate('Trip', { tripId: id })
      : navigate('PrivateEntry', { date: dateAt(new Date(start), timeZone), entryId: id });
}
