import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { fontLength, scalable } from '@/components/Text/scalable';
import { colours, fonts, radii, textSizes } from '@/constants/theme';

export interface Labelled {
  label: string;
  /** Grey help below the field, which an error replaces. */
  hint?: string;
  error?: string;
}

interface OutlineProps extends Labelled {
  focused?: boolean;
  /** The label rests inside an empty field, and otherwise floats on the border. */
  resting?: boolean;
}

/** The look of whatever is typed or chosen inside an outline. */
export const entryStyle = {
  flex: 1,
  minWidth: 0,
  padding: 12,
  color: colours.ink,
  fontFamily: fonts.regular,
  fontSize: fontLength(textSizes.body),
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** The border, floating label and message that every field shares. */
export function Outline({
  label,
  hint,
  error,
  focused,
  resting,
  children,
}: PropsWithChildren<OutlineProps>): ReactNode {
  const borderColor = error ? colours.danger : focused ? colours.focus : colours.border;
  return (
    <Column gap={4} style={styles.field}>
      <View style={styles.box}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.border,
            { borderColor, borderWidth: focused ? 2 : 1 },
          ]}
        />
        {children}
        <View aria-hidden style={[styles.label, resting ? styles.resting : styles.floating]}>
          <Text
            size={resting ? 'body' : 'caption'}
            tone={error ? 'danger' : 'muted'}
            numberOfLines={1}
          >
            {label}
          </Text>
        </View>
      </View>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

export function FieldMessage({ hint, error }: Omit<Labelled, 'label'>): ReactNode {
  if (error)
    return (
      <Text role="alert" size="small" tone="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text size="small" tone="muted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { marginTop: scalable(4) },
  box: { minHeight: 48, flexDirection: 'row', alignItems: 'stretch' },
  border: { borderRadius: radii.field, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    left: 8,
    maxWidth: '90%',
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  resting: { top: 14 },
  floating: { top: scalable(-7), backgroundColor: colours.paper },
});
