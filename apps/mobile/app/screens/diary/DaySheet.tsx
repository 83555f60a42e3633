import type { RunStop } from '@dlt/domain/contract/availability';
import { minuteOf } from '@dlt/domain/openTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { DriveLine } from '@/components/DriveLine';
import { Column, Row, Rule } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { LONG_DAY } from '@/constants/dateParts';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { nameOf } from '@/utils/places';
import type { Block, Day } from './grid/layout';
import { KIND_ICONS, Swatch } from './grid/Swatch';
import { pickedHours, RangeFields } from './RangeFields';
import { USUAL_SHIFT } from './shifts';
import { useApplyStroke } from './useApplyStroke';
import { useBlockWords, useOpenStop } from './useBlocks';

/** One day as a list, with everything that the grid does by gesture as fields and buttons. */
export function DaySheet({ day, onClose }: { day: Day; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const openStop = useOpenStop();
  const { date, off } = day;
  const isOver = date < useToday();
  const blocks = day.blocks
    .filter(({ kind }) => kind !== 'travel')
    .sort((a, b) => a.start - b.start);
  const leaveFor = (go: () => void): void => {
    onClose();
    go();
  };

  return (
    <Sheet open onClose={onClose} title={formats.date(date, LONG_DAY)}>
      {off && <Callout icon="sunny-outline" message={off.title ?? t('diary.daysOff.one')} />}
      <Column gap={0}>
        {blocks.map((block) => (
          <BlockRow
            key={block.kind + block.start}
            block={block}
            onOpen={(stop) => leaveFor(() => openStop(stop))}
          />
        ))}
        {blocks.length === 0 && <Text tone="muted">{t('diary.emptyDay')}</Text>}
      </Column>
      {!isOver && (
        <>
          <Rule />
          <TimeForm day={day} />
          <Row wrap>
            <Button
              grow
              variant="quiet"
              label={t('diary.entry.title')}
              onPress={() => leaveFor(() => navigate('PrivateEntry', { date }))}
            />
            <Button
              grow
              variant="quiet"
              label={t('diary.daysOff.title')}
              onPress={() => leaveFor(() => navigate('DaysOff', { date }))}
            />
          </Row>
        </>
      )}
    </Sheet>
  );
}

function BlockRow({ block, onOpen }: { block: Block; onOpen: (stop: RunStop) => void }): ReactNode {
  const { name, what, hours } = useBlockWords(block);
  const { kind, stop } = block;
  const title = `${hours} · ${name}`;
  if (!stop) {
    return (
      <Row gap={14} style={styles.aside}>
        <Swatch kind={kind} style={styles.swatch} />
        <Text grow size="small" tone="muted">
          {title}
        </Text>
      </Row>
    );
  }

  const where = stop.place && nameOf(stop.place);
  return (
    <>
      <DriveLine stop={stop} style={styles.aside} />
      <ListRow
        icon={KIND_ICONS[kind]}
        title={title}
        detail={[what, where].filter(Boolean).join(' · ')}
        onPress={() => onOpen(stop)}
      />
    </>
  );
}

function TimeForm({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const applyStroke = useApplyStroke();
  const { control, handleSubmit, showFailure } = useValidatedForm(pickedHours, USUAL_SHIFT.hours);
  return (
    <>
      <RangeFields control={control} mode="time" from="from" to="to" />
      <Row wrap>
        {(['remove', 'add'] as const).map((action) => (
          <Button
            key={action}
            online
            grow
            variant={action === 'add' ? 'main' : 'outlined'}
            label={t(`diary.time.${action}`)}
            onPress={handleSubmit(({ from, to }) =>
              applyStroke({ action, days: [day], from: minuteOf(from), to: minuteOf(to) }).catch(
                showFailure,
              ),
            )}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  aside: { paddingLeft: 2, paddingVertical: 3 },
  swatch: { width: 6, height: 18, marginHorizontal: 6 },
});
