import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { colours, radii, SLIDE } from '@/constants/theme';

interface SwitchRowProps extends Omit<ListRowProps, 'accessory' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const colour = value ? colours.ink : colours.switchOff;
  const track = useAnimatedStyle(() => ({ backgroundColor: withTiming(colour, SLIDE) }));
  const knob = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, SLIDE) }],
  }));

  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <Animated.View style={[styles.track, row.disabled && styles.disabled, track]}>
          <Animated.View style={[styles.knob, knob]} />
        </Animated.View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: radii.pill },
  knob: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colours.paper },
  disabled: { opacity: 0.4 },
});
