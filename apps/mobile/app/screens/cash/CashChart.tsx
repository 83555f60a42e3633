import type { CashWeek } from '@dlt/domain/contract/cash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';

const PLOT_HEIGHT = 88;
const SERIES = ['due', 'received', 'short'] as const;

/** The week's totals, which are also the key to a bar for each day. */
export function CashChart({ week }: { week: CashWeek }): ReactNode {
  const { t } = useTranslation();
  const { date, money } = useFormats();
  const tallest = Math.max(...week.days.flatMap((day) => [day.due, day.received + day.short]));
  const upTo = (amount: number): { height: number } => ({
    height: amount && (amount / tallest) * PLOT_HEIGHT,
  });

  return (
    <>
      <Row wrap justify="space-between">
        {SERIES.map((series) => (
          <Column key={series} accessible gap={2}>
            <Row gap={6}>
              <View style={[styles.swatch, styles[series]]} />
              <Text size="small" tone="muted">
                {t(`cash.${series}`)}
              </Text>
            </Row>
            <Text size="heading" weight="bold">
              {money(week[series])}
            </Text>
          </Column>
        ))}
      </Row>
      <Row aria-hidden gap={0}>
        {week.days.map((day) => (
          <Column key={day.date} grow gap={4} align="center">
            <View style={styles.plot}>
              <View style={[styles.bar, styles.due, styles.stub, upTo(day.due)]} />
              {day.short > 0 && (
                <View style={[styles.bar, styles.short, upTo(day.received + day.short)]} />
              )}
              <View style={[styles.bar, styles.received, upTo(day.received)]} />
            </View>
            <Text size="caption" tone="muted">
              {date(day.date, { weekday: 'narrow' })}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  plot: { width: '60%', height: PLOT_HEIGHT },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  stub: { minHeight: 2 },
  due: { backgroundColor: colours.border },
  received: { backgroundColor: colours.accentDeep },
  short: { backgroundColor: colours.warning },
});
