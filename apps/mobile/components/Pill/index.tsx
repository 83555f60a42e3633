import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ChoiceProps } from '@/components/Chip';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { colours, radii, SLIDE } from '@/constants/theme';

interface PillProps<Value> extends ChoiceProps<Value> {
  /** Slim and no wider than its labels, for the header. */
  compact?: boolean;
  disabled?: boolean;
}

/** The header has no room for its labels to grow further. */
const COMPACT_SCALE = 1.1;

/** Labels side by side, with a black part that slides under the chosen one. */
export function Pill<Value>({
  label,
  options,
  value,
  onChange,
  compact,
  disabled,
}: PillProps<Value>): ReactNode {
  const share = 100 / options.length;
  const chosen = options.findIndex((option) => option.value === value);
  const slide = useAnimatedStyle(() => ({
    left: withTiming<`${number}%`>(`${chosen * share}%`, SLIDE),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.pill}>
      <View style={[styles.track, compact && styles.slim]}>
        <Animated.View style={[styles.thumb, { width: `${share}%` }, slide]} />
      </View>
      {options.map((option, index) => (
        <Tappable
          key={option.label}
          role="radio"
          aria-checked={index === chosen}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={compact ? styles.compactPart : styles.part}
        >
          <Text
            centred
            size={compact ? 'caption' : 'small'}
            weight="semibold"
            tone={index === chosen ? 'inverse' : 'ink'}
            maxFontSizeMultiplier={compact ? COMPACT_SCALE : 1.5}
          >
            {option.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colours.ink,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
  slim: { top: 6, bottom: 6 },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colours.ink,
  },
  part: { flex: 1, paddingHorizontal: 4 },
  compactPart: { width: scalable(58, COMPACT_SCALE) },
});
