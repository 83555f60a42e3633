import type { RunStop } from '@dlt/domain/contract/availability';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DriveLine } from '@/components/DriveLine';
import { Column, Row } from '@/components/Layout';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';

export interface NumberedStop {
  stop: RunStop;
  number: number;
}

/** One stop of the day under the drive that leads to it, numbered as on the map. */
export function RunStopCard({ stop, number }: NumberedStop): ReactNode {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { navigate } = useNavigation();
  const date = useToday();
  const { lesson } = stop;
  const places = [stop.place, lesson?.dropOff].flatMap((place) => place?.label ?? []).join(' → ');

  function open(): void {
    if (!lesson) navigate('PrivateEntry', { date, entryId: stop.id });
    else navigate(lesson.status === 'confirmed' ? 'Job' : 'Trip', { tripId: lesson.id });
  }

  return (
    <Column gap={8}>
      <DriveLine stop={stop} style={styles.drive} />
      <Card onPress={open}>
        <Row gap={10} align="flex-start">
          <View style={styles.number}>
            <Text centred size="small" weight="bold" tone="inverse">
              {number}
            </Text>
          </View>
          <Column gap={2} grow>
            <Row wrap gap={4} justify="space-between">
              <Text weight="semibold">{`${time(stop.start)}–${time(stop.end)}`}</Text>
              {lesson ? (
                <StatusBadge kind="lesson" status={lesson.status} />
              ) : (
                <Badge label={t('job.run.privateEntry')} />
              )}
            </Row>
            <Text>{lesson?.customer?.name ?? stop.title}</Text>
            <Text size="small" tone="muted">
              {[places, lesson?.note].filter(Boolean).join('\n')}
            </Text>
          </Column>
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  drive: { paddingLeft: 16 },
  number: { minWidth: 24, padding: 3, borderRadius: radii.pill, backgroundColor: colours.ink },
});
