import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Column } from '@/components/Layout';
import { SheetBackground, SheetHandle } from '@/components/Sheet';
import { MapCover } from '@/components/TownMap';
import { colours, GUTTER, SLIDE } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';

const HANDLE_HEIGHT = 16;
/** What still shows of a sheet that has been pulled down. */
const LOWERED_HEIGHT = 76;
/** On a short screen the map gives way, down to a strip, so that the sheet can be read. */
const ROOMY_SHEET = 290;
const SMALLEST_MAP = 140;

interface MapWithSheetProps {
  /** A TownMap, or a small component that draws one. */
  map: ReactNode;
  /** Actions that stay in view below the sheet. */
  footer?: ReactNode;
  /** Past this share of the height, the sheet scrolls. */
  share?: number;
}

/** A full-bleed map under a sheet that fits its content, and can be pulled down out of the way. */
export function MapWithSheet({
  map,
  footer,
  share = 0.64,
  children,
}: PropsWithChildren<MapWithSheetProps>): ReactNode {
  const [stage, measureStage] = useSize();
  const [content, measureContent] = useSize();
  const [lowered, setLowered] = useState(false);
  const [hidden, setHidden] = useState(false);

  // In a browser a screen behind another has no height, and a sheet left there loses its place.
  function onStageLayout(event: LayoutChangeEvent): void {
    measureStage(event);
    setHidden(event.nativeEvent.layout.height === 0);
    if (hidden) setLowered(false);
  }

  const room = stage?.height ?? 0;
  const greatest = Math.max(room * share, Math.min(ROOMY_SHEET, room - SMALLEST_MAP));
  const wanted = (content?.height ?? greatest / 2) + HANDLE_HEIGHT;
  const raisedHeight = Math.ceil(Math.min(greatest, wanted));
  const loweredHeight = Math.min(LOWERED_HEIGHT, raisedHeight / 2);

  return (
    <>
      <View testID="map-stage" style={styles.stage} onLayout={onStageLayout}>
        <MapCover value={lowered ? loweredHeight : raisedHeight}>{map}</MapCover>
        {stage && !hidden && (
          <BottomSheet
            index={1}
            snapPoints={[loweredHeight, raisedHeight]}
            onChange={(index) => setLowered(index === 0)}
            animateOnMount={false}
            animationConfigs={SLIDE}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
          >
            <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Column style={styles.content} onLayout={measureContent}>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      {footer ? (
        <Column gap={8} style={[styles.footer, wanted > greatest && styles.ruled]}>
          {footer}
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
  ruled: { borderTopColor: colours.divider },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colours.paper,
    padding: GUTTER,
    paddingTop: 8,
    backgroundColor: colours.paper,
  },
});
