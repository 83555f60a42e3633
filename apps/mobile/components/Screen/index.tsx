import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/Layout';
import { TitleBar, type TitleBarProps } from '@/components/TitleBar';
import { colours, columnWidths, GUTTER } from '@/constants/theme';
import { BackButton } from './BackButton';
import { OfflineStrip } from './OfflineStrip';
import { Page } from './Page';

/** Set around a tab's screen: what its title bar holds in place of Back. */
export const TabAccessories = createContext<Omit<TitleBarProps, 'title'> | null>(null);

export interface ScreenProps extends TitleBarProps {
  /** The children fill the screen with no gutter and do their own scrolling, as a list or a map does. */
  bleed?: boolean;
  /** Actions that stay at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Uses the width of a wide browser. */
  wide?: boolean;
}

export function Screen({
  bleed,
  footer,
  wide,
  children,
  ...titleBar
}: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const tab = use(TabAccessories);
  const frame = {
    maxWidth: columnWidths[wide ? 'wide' : 'phone'],
    paddingTop: insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.surround}>
      <Page title={titleBar.title} style={[styles.column, frame]}>
        <TitleBar {...(tab ?? { left: <BackButton /> })} {...titleBar} />
        <OfflineStrip />
        {bleed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colours.fill },
  column: { flex: 1, width: '100%', backgroundColor: colours.paper },
  fill: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
});
