import { wallClockAt, type WallClock } from '@dlt/domain/calendar';
import { timeOfDayAt } from '@dlt/domain/openTime';
import { MINUTE } from '@dlt/domain/time';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { announceFailure } from '@/components/Banner';
import { Text } from '@/components/Text';
import { colours, signals } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useBlockWords, useOpenStop } from '../useBlocks';
import { useApplyStroke } from '../useApplyStroke';
import { hoursToShow, placeOf, type Block, type Day, type Minutes } from './layout';
import { HourLabels, HourLines } from './Ruling';
import { DRAG_MINUTES, strokeBetween, TAP_MINUTES, type Spot, type Stroke } from './strokes';
import { StrokeSurface } from './StrokeSurface';
import { Swatch } from './Swatch';

/** From the back: the past and open time, the surface that takes strokes, and what can be opened. */
export function WeekGrid({ days }: { days: Day[] }): ReactNode {
  const now = wallClockAt(useNow(MINUTE), useRegion().timeZone);
  const applyStroke = useApplyStroke();
  const shown = hoursToShow(days);
  const strokeOf = (first: Spot, last: Spot, step = DRAG_MINUTES): Stroke =>
    strokeBetween(first, last, step, { days, shown });

  return (
    <View testID="week-grid" style={styles.row}>
      <HourLabels shown={shown} />
      <View style={styles.column}>
        <Layer days={days} draw={(day) => <Ground day={day} now={now} shown={shown} />} />
        <HourLines shown={shown} />
        <StrokeSurface
          onTap={(spot) => applyStroke(strokeOf(spot, spot, TAP_MINUTES)).catch(announceFailure)}
          onDrop={(first, last) => applyStroke(strokeOf(first, last)).catch(announceFailure)}
          preview={(first, last) => (
            <Preview days={days} stroke={strokeOf(first, last)} shown={shown} />
          )}
        />
        <Layer
          days={days}
          draw={({ blocks }) =>
            blocks.map((block) => (
              <GridBlock key={block.kind + block.start} block={block} shown={shown} />
            ))
          }
        />
      </View>
    </View>
  );
}

function Layer({
  days,
  draw,
  style,
}: ViewProps & { days: Day[]; draw: (day: Day) => ReactNode }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.row, styles.seeThrough, style]}>
      {days.map((day) => (
        <View key={day.date} style={[styles.column, styles.seeThrough]}>
          {draw(day)}
        </View>
      ))}
    </View>
  );
}

/** Grey for a day off and for time that is over, with a line at the present. */
function Ground({ day, now, shown }: { day: Day; now: WallClock; shown: Minutes }): ReactNode {
  const past = { from: shown.from, to: Math.min(now.minuteOfDay, shown.to) };
  return (
    <View style={[styles.column, styles.day, (day.off || day.date < now.date) && styles.closed]}>
      {day.date === now.date && past.from < past.to && (
        <View style={[styles.closed, styles.present, placeOf(past, shown)]} />
      )}
    </View>
  );
}

function GridBlock({ block, shown }: { block: Block; shown: Minutes }): ReactNode {
  const { name, spoken } = useBlockWords(block);
  const openStop = useOpenStop();
  const { kind, stop } = block;
  const place = [styles.block, placeOf(block, shown)];
  if (!stop) return <Swatch kind={kind} style={[place, styles.untouchable]} />;

  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => openStop(stop)}
      style={({ pressed }) => [place, styles.stop, pressed && styles.pressed]}
    >
      <Swatch kind={kind} style={styles.column}>
        <Text
          size="caption"
          weight="medium"
          numberOfLines={1}
          tone={kind === 'confirmed' ? 'inverse' : 'ink'}
        >
          {name.split(' ')[0]}
        </Text>
      </Swatch>
    </Pressable>
  );
}

function Preview({
  days,
  stroke,
  shown,
}: {
  days: Day[];
  stroke: Stroke;
  shown: Minutes;
}): ReactNode {
  const { line, wash } = signals[stroke.action === 'add' ? 'accent' : 'danger'];
  const look = { borderColor: line, backgroundColor: wash };
  return (
    <Layer
      days={days}
      style={[styles.untouchable, styles.onTop]}
      draw={(day) =>
        stroke.days.includes(day) && (
          <View style={[styles.preview, look, placeOf(stroke, shown)]}>
            {[stroke.from, stroke.to].map((minute) => (
              <Text key={minute} centred size="caption" weight="medium">
                {timeOfDayAt(minute)}
              </Text>
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  seeThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  onTop: { zIndex: 1 },
  day: { borderLeftWidth: 1, borderColor: colours.divider },
  closed: { backgroundColor: colours.fill },
  present: { borderBottomWidth: 2, borderColor: colours.danger },
  block: { position: 'absolute', left: 2, right: 1 },
  stop: { paddingVertical: 1 },
  pressed: { opacity: 0.6 },
  preview: { justifyContent: 'space-between', borderWidth: 2, borderRadius: 5, opacity: 0.9 },
});
