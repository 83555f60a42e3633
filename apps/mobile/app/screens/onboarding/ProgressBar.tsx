import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours, radii } from '@/constants/theme';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactNode {
  const percent = Math.round(done * 100);
  return (
    <Column
      gap={6}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text size="small" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colours.divider, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colours.accentDeep },
});
