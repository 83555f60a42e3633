import { addWeeks, sundayOf, type LocalDate } from '@dlt/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { DAY_AND_MONTH } from '@/constants/dateParts';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';

interface WeekStepperProps {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
  /** The earliest and latest Mondays that it goes to. */
  first?: LocalDate;
  last?: LocalDate;
}

export function WeekStepper({ monday, onChange, first, last }: WeekStepperProps): ReactNode {
  const { t } = useTranslation();
  const { date } = useFormats();
  const sunday = sundayOf(monday);
  const isThisYear = sunday.slice(0, 4) === useToday().slice(0, 4);
  return (
    <Row gap={0}>
      <GlyphButton
        icon="chevron-back"
        label={t('common.previousWeek')}
        disabled={monday === first}
        onPress={() => onChange(addWeeks(monday, -1))}
      />
      <Heading centred grow size="body" aria-live="polite">
        {date(monday, DAY_AND_MONTH)} – {date(sunday, isThisYear ? DAY_AND_MONTH : undefined)}
      </Heading>
      <GlyphButton
        icon="chevron-forward"
        label={t('common.nextWeek')}
        disabled={monday === last}
        onPress={() => onChange(addWeeks(monday, 1))}
      />
    </Row>
  );
}
