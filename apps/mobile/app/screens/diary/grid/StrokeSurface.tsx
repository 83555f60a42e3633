import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { haptics } from '@/device/haptics';
import { useSize } from '@/hooks/useSize';
import { HAS_MOUSE, stopScrollingWhile } from './pointer';
import type { Spot } from './strokes';

const HOLD_MS = 250;
const MOUSE_SLACK = 6;

interface StrokeSurfaceProps {
  onTap: (spot: Spot) => void;
  onDrop: (first: Spot, last: Spot) => void;
  /** Draws a drag while it lasts. */
  preview: (first: Spot, last: Spot) => ReactNode;
}

/** A mouse drags at once. A finger holds still first, so that it can also scroll the page. */
export function StrokeSurface({ onTap, onDrop, preview }: StrokeSurfaceProps): ReactNode {
  const surface = useRef<View>(null);
  const [size = { width: 1, height: 1 }, onLayout] = useSize();
  const [drag, setDrag] = useState<[Spot, Spot]>();
  const pressed = useSharedValue<Spot>({ across: 0, down: 0 });
  const isDragging = useEffectEvent(() => drag !== undefined);
  useEffect(() => stopScrollingWhile(surface.current, () => isDragging()), []);

  const spotOf = ({ x, y }: { x: number; y: number }): Spot => ({
    across: x / size.width,
    down: y / size.height,
  });

  function dragBy(pointer: 'mouse' | 'finger', pan: PanGesture): PanGesture {
    const counts = ({ pointerType }: { pointerType: PointerType }): boolean =>
      pointer === 'finger' || pointerType === PointerType.MOUSE;
    return pan
      .runOnJS(true)
      .withTestId(`${pointer}-drag`)
      .onBegin((event) => pressed.set(spotOf(event)))
      .onStart((event) => {
        if (!counts(event)) return;
        haptics.tap();
        setDrag([pressed.get(), spotOf(event)]);
      })
      .onUpdate((event) => counts(event) && setDrag([pressed.get(), spotOf(event)]))
      .onEnd((event, finished) => {
        setDrag(undefined);
        if (finished && counts(event)) onDrop(pressed.get(), spotOf(event));
      });
  }

  const gesture = Gesture.Race(
    dragBy('finger', Gesture.Pan().activateAfterLongPress(HOLD_MS)),
    dragBy('mouse', Gesture.Pan().enabled(HAS_MOUSE).minDistance(MOUSE_SLACK)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * MOUSE_SLACK)
      .onEnd((event, finished) => finished && onTap(spotOf(event))),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          ref={surface}
          testID="diary-grid"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={onLayout}
        />
      </GestureDetector>
      {drag && preview(...drag)}
    </>
  );
}
