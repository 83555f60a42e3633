import type { LessonStart } from '@dlt/domain/contract/instructors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';

interface StartGridProps {
  label: string;
  starts: LessonStart[];
  chosen?: string;
  onChoose: (start: string) => void;
  /** For starts that are not all on one day. */
  withDay?: boolean;
}

export function StartGrid({ label, starts, chosen, onChoose, withDay }: StartGridProps): ReactNode {
  const { t } = useTranslation();
  const { day, time, money } = useFormats();

  return (
    <Row wrap gap={0} align="stretch" role="radiogroup" aria-label={label} style={styles.grid}>
      {starts.map(({ start, priceCash, nearby }) => {
        const isChosen = start === chosen;
        const [tone, quieter] = isChosen
          ? (['inverse', 'inverse'] as const)
          : (['ink', 'muted'] as const);
        return (
          <View key={start} style={[styles.cell, { minWidth: withDay ? '50%' : '25%' }]}>
            <Tappable
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(start)}
              style={[styles.start, nearby && styles.nearby, isChosen && styles.chosen]}
            >
              {withDay && (
                <Text size="caption" tone={quieter}>
                  {day(start)}
                </Text>
              )}
              <Text size="small" weight="semibold" tone={tone}>
                {time(start)}
              </Text>
              <Text size="caption" tone={quieter}>
                {money(priceCash)}
              </Text>
              {nearby && (
                <Text size="caption" weight="semibold" tone={tone}>
                  {t('booking.nearby')}
                </Text>
              )}
            </Tappable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { padding: 4, flexBasis: scalable(73) },
  start: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.field,
    backgroundColor: colours.paper,
  },
  nearby: { borderColor: colours.accent, backgroundColor: colours.unread },
  chosen: { borderColor: colours.ink, backgroundColor: colours.ink },
});
