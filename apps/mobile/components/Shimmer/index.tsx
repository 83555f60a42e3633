import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column } from '@/components/Layout';
import { accentGradient, colours, radii } from '@/constants/theme';

export interface ShimmerProps {
  rows?: number;
  rowHeight?: number;
}

/** Grey shapes that stand where content is about to be. */
export function Shimmer({ rows = 3, rowHeight = 72 }: ShimmerProps): ReactNode {
  const { t } = useTranslation();
  const offset = useSharedValue(-100);
  useEffect(() => offset.set(withRepeat(withTiming(100, { duration: 1200 }), -1)), [offset]);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: `${offset.get()}%` }] }));

  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { height: rowHeight }]}>
          <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
            <LinearGradient
              {...accentGradient}
              colors={[colours.divider, colours.fill, colours.divider]}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colours.divider },
});
