import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Column } from '@/components/Layout';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { MapCover } from '@/components/TownMap';
import { colours, GUTTER, SLIDE } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';
import { limitsOn, nearestLevel, type Level } from './levels';

const HANDLE_HEIGHT = 24;
/** A flick counts as a pull that goes on for so many seconds. */
const FLICK_LASTS = 0.2;

interface MapWithSheetProps {
  /** A TownMap, or a small component that draws one. */
  map: ReactNode;
  /** Actions that stay in view below the sheet. */
  footer?: ReactNode;
  /** Past this share of the height, the sheet scrolls or can be pulled up. */
  share?: number;
  /** When this changes there is news, so the sheet returns to rest and to its top. */
  subject?: string;
}

/**
 * A full-bleed map under a sheet that fits its content, and can be pulled down out of the way.
 * The sheet is plain layout: one with snap points shows only after several frames of measuring,
 * which a starting map holds up.
 */
export function MapWithSheet({
  map,
  footer,
  share = 0.64,
  subject,
  children,
}: PropsWithChildren<MapWithSheetProps>): ReactNode {
  const window = useWindowDimensions();
  const [stage = window, measureStage] = useSize();
  const [content, measureContent] = useSize();
  const scroller = useRef<ScrollView>(null);
  const [{ level, pulledFor }, setPulled] = useState({
    level: 'resting' as Level,
    pulledFor: subject,
  });
  const moveTo = (next: Level): void => setPulled({ level: next, pulledFor: subject });
  if (pulledFor !== subject) moveTo('resting');

  const limits = limitsOn(stage.height, share);
  const settledLimit = limits[level];
  const fullHeight = HANDLE_HEIGHT + (content?.height ?? 0);
  const height = Math.min(settledLimit, fullHeight);
  const isLowered = level === 'lowered';

  const limit = useSharedValue(settledLimit);
  const limited = useAnimatedStyle(() => ({ maxHeight: limit.get() }));
  useEffect(() => limit.set(withTiming(settledLimit, SLIDE)), [limit, settledLimit]);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subject, isLowered]);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) =>
      limit.set(clamp(height - translationY, limits.lowered, limits.raised)),
    )
    .onEnd(({ translationY, velocityY }) => {
      const next = nearestLevel(
        height - translationY - velocityY * FLICK_LASTS,
        limits,
        fullHeight,
      );
      // One level at a time, so that a flick cannot hide the map or the sheet by overshooting.
      const reached = next === level || level === 'resting' ? next : 'resting';
      limit.set(withTiming(limits[reached], SLIDE));
      moveTo(reached);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => moveTo(level === 'resting' && fullHeight > height ? 'raised' : 'resting'));

  return (
    <>
      <View testID="map-stage" style={styles.stage} onLayout={measureStage}>
        <MapCover value={Math.round(Math.min(height, limits.resting))}>{map}</MapCover>
        <Animated.View style={[styles.sheet, limited]}>
          <SheetBackground style={StyleSheet.absoluteFill} />
          <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
            <Column style={styles.content} onLayout={measureContent}>
              {children}
            </Column>
          </ScrollView>
          <GestureDetector gesture={Gesture.Race(pull, tap)}>
            <View
              testID="sheet-handle"
              collapsable={false}
              style={isLowered ? StyleSheet.absoluteFill : styles.handle}
            >
              <SheetHandle />
            </View>
          </GestureDetector>
        </Animated.View>
      </View>
      {footer ? (
        <Column gap={8} style={[styles.footer, fullHeight > height && styles.ruled]}>
          {footer}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingTop: HANDLE_HEIGHT },
  handle: { position: 'absolute', top: 0, right: 0, left: 0, height: HANDLE_HEIGHT },
  content: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  ruled: { borderTopColor: colours.divider },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colours.paper,
    padding: GUTTER,
    paddingTop: 8,
    backgroundColor: colours.paper,
  },
});
