import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { colours, radii } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  /** Teal, for the chosen or the live one. */
  highlighted?: boolean;
}

export function Card({ onPress, highlighted, style, ...props }: CardProps): ReactNode {
  const look = [styles.card, highlighted && styles.highlighted, style];
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.paper,
  },
  highlighted: { borderColor: colours.focus, backgroundColor: colours.accentWash },
});
