import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Icon, type IconName } from '@/components/Icon';
import { colours } from '@/constants/theme';
import type { BlockKind } from './layout';

export const KIND_ICONS: Partial<Record<BlockKind, IconName>> = {
  requested: 'hourglass-outline',
  confirmed: 'checkmark-outline',
  private: 'lock-closed-outline',
};

/** The look of one kind of time. Each has an icon, an edge or a pattern as well as a colour. */
export function Swatch({ kind, style, children }: ViewProps & { kind: BlockKind }): ReactNode {
  const icon = KIND_ICONS[kind];
  return (
    <View style={[styles.swatch, styles[kind], style]}>
      {kind === 'travel' && <Stripes />}
      {children}
      {icon && (
        <Icon name={icon} size={13} colour={kind === 'confirmed' ? colours.paper : colours.ink} />
      )}
    </View>
  );
}

function Stripes(): ReactNode {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M0 6 6 0" stroke={colours.faint} strokeLinecap="square" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: 5, overflow: 'hidden' },
  open: { borderWidth: 1, borderColor: colours.accentDeep, backgroundColor: colours.unread },
  requested: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.warningInk,
    backgroundColor: colours.warningWash,
  },
  confirmed: { backgroundColor: colours.ink },
  private: { borderWidth: 1, borderColor: colours.faint, backgroundColor: colours.divider },
  travel: { borderRadius: 2 },
});
