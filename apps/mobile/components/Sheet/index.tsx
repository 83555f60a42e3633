import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { colours, columnWidths, GUTTER, radii } from '@/constants/theme';
import { Dialog } from './Dialog';
import { unscrollable } from './unscrollable';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The actions at its foot. */
  footer?: ReactNode;
  /** Only its own buttons close it, so that a stray touch loses nothing. */
  firm?: boolean;
  /** Takes the full height whatever it holds, as search results need. */
  tall?: boolean;
}

const FULL_HEIGHT = ['100%'];
const MOTION = { duration: 220 };

/** A modal bottom sheet. Its children mount when it opens, outside the screen's own contexts. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  return props.open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  footer,
  firm,
  tall,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  useEffect(() => {
    const sheet = modal.current;
    sheet?.present();
    // Left to itself, a sheet that is unmounted before it has begun to rise stays for good.
    return () => sheet?.dismiss();
  }, []);
  // A banner or the browser's Back can bring another screen to the front.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      // It also reports the slide away after our own unmount, when the ref is already gone.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + 24}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose={!firm}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={firm ? Scrim : ClosingScrim}
      containerStyle={[styles.column, unscrollable]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Dialog
          label={title}
          onDismiss={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <Row align="flex-start">
            <Heading size="title" grow style={styles.title}>
              {title}
            </Heading>
            <GlyphButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={styles.cross}
            />
          </Row>
          {children}
          {footer ? (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Dialog>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

export function SheetBackground({ style }: Pick<BottomSheetBackgroundProps, 'style'>): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Scrim({ style }: BottomSheetBackdropProps): ReactNode {
  return <View style={[style, styles.scrim]} />;
}

function ClosingScrim({ style }: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={() => close()} style={[style, styles.scrim]} />
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: columnWidths.phone, marginHorizontal: 'auto' },
  content: { gap: 12, paddingHorizontal: GUTTER },
  title: { paddingTop: 9 },
  cross: { marginRight: -8 },
  footer: { marginTop: 4 },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  grip: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colours.border },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.paper,
  },
  scrim: { backgroundColor: colours.scrim },
});
