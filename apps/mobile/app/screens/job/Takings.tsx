import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useGetCashWeekQuery } from '@/store/cash';

export function Takings(): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const date = useToday();
  const week = useGetCashWeekQuery({ query: { week: date } }).currentData;
  const today = week?.days.find((day) => day.date === date);
  const figures = [
    [t('job.takings.rides'), today?.trips],
    [t('job.takings.today'), today && money(today.received)],
    [t('job.takings.week'), week && money(week.received)],
  ];

  return (
    <Card>
      <Row wrap justify="space-around">
        {figures.map(([label, figure = '–']) => (
          <Column key={label} gap={2} align="center">
            <Text size="heading" weight="semibold">
              {figure}
            </Text>
            <Text size="caption" tone="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
