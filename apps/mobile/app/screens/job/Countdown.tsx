import { OFFER_LASTS } from '@dlt/domain/dispatch';
import { SECOND } from '@dlt/domain/time';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { haptics } from '@/device/haptics';

const SIZE = 64;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 29, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 5;

const Arc = Animated.createAnimatedComponent(Circle);

/** A ring that drains around the seconds left on an offer. */
export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const { t } = useTranslation();
  const isUrgent = secondsLeft <= URGENT_SECONDS;
  const left = useSharedValue(secondsLeft);
  const drained = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - (left.get() * SECOND) / OFFER_LASTS),
  }));

  useEffect(() => {
    left.set(withTiming(secondsLeft - 1, { duration: SECOND, easing: Easing.linear }));
    if (isUrgent) haptics.tap();
  }, [left, secondsLeft, isUrgent]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('job.offer.secondsLeft', { count: secondsLeft })}
      style={styles.dial}
    >
      <View style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colours.divider} />
          <Arc
            {...RING}
            stroke={isUrgent ? colours.danger : colours.accentDeep}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={drained}
          />
        </Svg>
      </View>
      <Text
        size="title"
        weight="bold"
        tone={isUrgent ? 'danger' : 'ink'}
        maxFontSizeMultiplier={1.4}
      >
        {secondsLeft}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
