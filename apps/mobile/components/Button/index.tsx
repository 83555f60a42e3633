import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { accentGradient, colours, radii } from '@/constants/theme';
import { useOffline } from '@/hooks/useOffline';

const labelColours = {
  main: colours.ink,
  outlined: colours.ink,
  danger: colours.paper,
  quiet: colours.link,
  quietDanger: colours.danger,
};

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** A screen has one `main` button. */
  variant?: keyof typeof labelColours;
  icon?: IconName;
  /** Shows a spinner, and ignores taps. */
  busy?: boolean;
  /** Its action needs the server, so it is disabled while there is no connection. */
  online?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'main',
  icon,
  busy,
  online,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const unavailable = (useOffline() && online) || disabled;
  const colour = unavailable ? colours.faint : labelColours[variant];
  const isQuiet = variant === 'quiet' || variant === 'quietDanger';

  return (
    <Tappable
      {...props}
      disabled={unavailable || busy}
      aria-busy={busy}
      style={[
        styles.button,
        !isQuiet && styles[unavailable ? 'unavailable' : variant],
        grow && styles.grow,
        style,
      ]}
    >
      {variant === 'main' && !unavailable && (
        <LinearGradient {...accentGradient} style={StyleSheet.absoluteFill} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon name={icon} size={20} colour={colour} />
      )}
      <Text centred weight={variant === 'main' ? 'bold' : 'semibold'} style={{ color: colour }}>
        {label}
      </Text>
    </Tappable>
  );
}

interface GlyphButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  colour?: string;
  /** A white disc with a border, for use over a map. */
  outlined?: boolean;
}

export function GlyphButton({
  icon,
  label,
  colour,
  outlined,
  style,
  ...props
}: GlyphButtonProps): ReactNode {
  return (
    <Tappable {...props} aria-label={label} style={[styles.glyph, outlined && styles.disc, style]}>
      <Icon name={icon} colour={props.disabled ? colours.border : colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  main: { backgroundColor: colours.accent },
  outlined: { borderWidth: 1, borderColor: colours.accent, backgroundColor: colours.paper },
  danger: { backgroundColor: colours.danger },
  unavailable: { backgroundColor: colours.divider },
  grow: { flexGrow: 1, flexShrink: 1 },
  glyph: { alignItems: 'center' },
  disc: {
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.pill,
    backgroundColor: colours.paper,
  },
});
