import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Column } from '@/components/Layout';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { unscrollable } from '@/components/Sheet/unscrollable';
import { MapCover } from '@/components/TownMap';
import { colours, GUTTER, SLIDE } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

/** What still shows of a sheet that has been pulled down. */
const LOWERED_HEIGHT = 76;
/** On a short screen the map gives way, down to a strip, so that the sheet can be read. */
const ROOMY_SHEET = 290;
const SMALLEST_MAP = 140;
/** A flick counts as a pull that goes on for so many seconds. */
const FLICK_LASTS = 0.2;

interface MapWithSheetProps {
  /** A TownMap, or a small component that draws one. */
  map: ReactNode;
  /** Actions that stay in view below the sheet. */
  footer?: ReactNode;
  /** Past this share of the height, the sheet scrolls. */
  share?: number;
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
  children,
}: PropsWithChildren<MapWithSheetProps>): ReactNode {
  const [stage, measureStage] = useSize();
  const [{ height } = { height: 0 }, measureSheet] = useSize();
  const [content, measureContent] = useSize();
  const [lowered, setLowered] = useState(false);
  const drop = useSharedValue(0);

  const maxHeight = stage
    ? Math.max(stage.height * share, Math.min(ROOMY_SHEET, stage.height - SMALLEST_MAP))
    : (`${share * 100}%` as const);
  const fullDrop = height - Math.min(LOWERED_HEIGHT, height / 2);
  const restingDrop = lowered ? fullDrop : 0;
  const scrolls = content && content.height > height;

  useEffect(() => drop.set(withTiming(restingDrop, SLIDE)), [drop, restingDrop]);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const pull = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(clamp(restingDrop + translationY, 0, fullDrop)))
    .onEnd(({ translationY, velocityY }) => {
      const lowers = restingDrop + translationY + velocityY * FLICK_LASTS > fullDrop / 2;
      drop.set(withTiming(lowers ? fullDrop : 0, SLIDE));
      setLowered(lowers);
    });

  return (
    <>
      <View testID="map-stage" style={[styles.stage, unscrollable]} onLayout={measureStage}>
        <MapCover value={Math.round(height - restingDrop)}>{map}</MapCover>
        <Animated.View style={[styles.sheet, { maxHeight }, dropped]} onLayout={measureSheet}>
          <SheetBackground style={StyleSheet.absoluteFill} />
          <GestureDetector gesture={pull}>
            <View testID="sheet-handle" collapsable={false} style={styles.handle}>
              <SheetHandle />
            </View>
          </GestureDetector>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <Column style={styles.content} onLayout={measureContent}>
              {children}
            </Column>
          </ScrollView>
        </Animated.View>
      </View>
      {footer ? (
        <Column gap={8} style={[styles.footer, scrolls && styles.ruled]}>
          {footer}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  handle: { paddingBottom: 4 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  ruled: { borderTopColor: colours.divider },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colours.paper,
    padding: GUTTER,
    paddingTop: 8,
    backgroundColor: colours.paper,
  },
});
