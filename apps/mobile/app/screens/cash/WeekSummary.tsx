import { mondayOf, type LocalDate } from '@dlt/domain/calendar';
import type { CashWeek } from '@dlt/domain/contract/cash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Row, Rule } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { WeekStepper } from '@/components/WeekStepper';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useGetCashWeekQuery } from '@/store/cash';
import { CashChart } from './CashChart';

export function WeekSummary(): ReactNode {
  const { t } = useTranslation();
  const thisMonday = mondayOf(useToday());
  const [monday = thisMonday, setMonday] = useState<LocalDate>();
  const week = useGetCashWeekQuery({ query: { week: monday } });

  return (
    <Column gap={8}>
      <WeekStepper monday={monday} last={thisMonday} onChange={setMonday} />
      <Loaded query={week}>
        {(cash) => (
          <Card style={{ gap: 12 }}>
            <CashChart week={cash} />
            <Rule />
            {cash.days.map((day) => day.trips > 0 && <DayLine key={day.date} day={day} />)}
            {cash.trips === 0 && (
              <Text centred size="small" tone="muted">
                {t('cash.quietWeek')}
              </Text>
            )}
          </Card>
        )}
      </Loaded>
    </Column>
  );
}

function DayLine({ day }: { day: CashWeek['days'][number] }): ReactNode {
  const { t } = useTranslation();
  const { date, money } = useFormats();
  return (
    <Row wrap gap={2} align="flex-start" justify="space-between">
      <Text size="small" weight="medium">
        {date(day.date, { weekday: 'short', day: 'numeric' })}
      </Text>
      <Column gap={2} align="flex-end" style={{ flexShrink: 1 }}>
        <Text size="small" tone="muted">
          {t('cash.receivedOfDue', { received: money(day.received), due: money(day.due) })}
        </Text>
        {day.short > 0 && (
          <Text size="small" tone="warning" weight="medium">
            {t('trips.cash.short', { amount: money(day.short) })}
          </Text>
        )}
        {day.unrecorded > 0 && (
          <Text size="small" weight="medium">
            {t('cash.unrecorded', { trips: day.unrecorded })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
