import { addWeeks, mondayOf, sundayOf, type LocalDate } from '@dlt/domain/calendar';
import { WEEKS_AHEAD } from '@dlt/domain/openTime';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { WeekStepper } from '@/components/WeekStepper';
import { DAY_AND_MONTH } from '@/constants/dateParts';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';

interface WeekBarProps {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
}

export function WeekBar({ monday, onChange }: WeekBarProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const [sheet, setSheet] = useState<'weeks' | 'tools'>();
  const close = (): void => setSheet(undefined);

  const nameOf = (first: LocalDate): string =>
    [first, sundayOf(first)].map((date) => formats.date(date, DAY_AND_MONTH)).join(' – ');
  const weeks = Array.from({ length: WEEKS_AHEAD + 1 }, (_, week) => {
    const value = addWeeks(mondayOf(today), week);
    return { value, label: week === 0 ? t('diary.thisWeek') : nameOf(value) };
  });
  const date = monday > today ? monday : today;
  const tools = [
    { name: 'weeklyHours', icon: 'repeat-outline', go: () => navigate('WeeklyHours') },
    { name: 'daysOff', icon: 'sunny-outline', go: () => navigate('DaysOff', { date }) },
    { name: 'entry', icon: 'lock-closed-outline', go: () => navigate('PrivateEntry', { date }) },
  ] as const;

  return (
    <Row gap={0} style={{ paddingHorizontal: 4, paddingVertical: 2 }}>
      <GlyphButton
        icon="today-outline"
        label={t('diary.goToWeek')}
        onPress={() => setSheet('weeks')}
      />
      <Column grow>
        <WeekStepper monday={monday} onChange={onChange} />
      </Column>
      <GlyphButton
        icon="add-circle-outline"
        label={t('diary.plan')}
        onPress={() => setSheet('tools')}
      />

      <ChoiceSheet
        open={sheet === 'weeks'}
        onClose={close}
        label={t('diary.goToWeek')}
        options={weeks}
        value={monday}
        onChange={onChange}
      />
      <Sheet open={sheet === 'tools'} onClose={close} title={t('diary.plan')}>
        <Column gap={4}>
          {tools.map(({ name, icon, go }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`diary.${name}.title`)}
              detail={t(`diary.${name}.summary`)}
              onPress={() => {
                close();
                go();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Row>
  );
}
