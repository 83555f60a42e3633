import { LinearGradient } from 'expo-linear-gradient';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Swipe from 'rn-swipe-button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { accentGradient, colours, radii } from '@/constants/theme';
import { haptics } from '@/device/haptics';
import { useOffline } from '@/hooks/useOffline';
import { withoutSwiping } from './withoutSwiping';

interface SwipeConfirmProps {
  label: string;
  /** The thumb returns once this has settled. */
  onConfirm: () => unknown;
}

const THUMB_SIZE = 48;
/** A browser would take a finger's swipe to the right for its own Back. */
const KEEPS_ITS_TOUCHES = { touchAction: 'none' };

/** A step of a job, which a bump in the road cannot trigger. It needs a connection. */
export function SwipeConfirm({ label, onConfirm }: SwipeConfirmProps): ReactNode {
  const offline = useOffline();
  const [busy, setBusy] = useState(false);
  const [round, setRound] = useState(0);
  const latest = useRef(onConfirm);
  useEffect(() => {
    latest.current = onConfirm;
  });

  const confirm = useCallback(async () => {
    haptics.success();
    setBusy(true);
    try {
      await latest.current();
    } finally {
      setBusy(false);
      setRound((count) => count + 1);
    }
  }, []);

  return (
    <View style={[styles.rail, offline && styles.unusable]}>
      {!offline && <LinearGradient {...accentGradient} style={StyleSheet.absoluteFill} />}
      <Rail key={round} label={label} busy={busy} offline={offline} onConfirm={confirm} />
    </View>
  );
}

const Arrow = (): ReactElement => <Icon name="arrow-forward" />;
const Spinner = (): ReactElement => <ActivityIndicator aria-hidden color={colours.ink} />;

// The library forgets a swipe in progress whenever it is redrawn.
const Rail = memo(function Rail({
  label,
  busy,
  offline,
  onConfirm,
}: SwipeConfirmProps & { busy: boolean; offline: boolean }): ReactNode {
  const disabled = busy || offline;
  return (
    <Swipe
      {...withoutSwiping(disabled ? undefined : onConfirm)}
      title={label}
      titleComponent={() => (
        <Text
          centred
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          selectable={false}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      onSwipeSuccess={onConfirm}
      disabled={disabled}
      height={THUMB_SIZE}
      containerStyles={styles.container}
      railBackgroundColor="transparent"
      railBorderColor="transparent"
      railFillBackgroundColor={colours.ink}
      railFillBorderColor={colours.ink}
      thumbIconComponent={busy ? Spinner : Arrow}
      thumbIconBackgroundColor={colours.paper}
      thumbIconBorderColor={colours.paper}
      disabledRailBackgroundColor="transparent"
      disabledThumbIconBackgroundColor={colours.paper}
      disabledThumbIconBorderColor={colours.paper}
    />
  );
});

const styles = StyleSheet.create({
  rail: {
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colours.accent,
    ...KEEPS_ITS_TOUCHES,
  },
  unusable: { backgroundColor: colours.divider },
  container: { margin: 0, paddingVertical: 2 },
  label: { paddingHorizontal: THUMB_SIZE + 8 },
});
