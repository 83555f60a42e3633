import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { radii, signals, type Signal } from '@/constants/theme';

interface BadgeProps {
  label: string;
  signal?: Signal;
  icon?: IconName;
}

export function Badge({ label, signal = 'neutral', icon }: BadgeProps): ReactNode {
  const { text, line, wash } = signals[signal];
  return (
    <Row style={styles.hug}>
      <Row gap={4} style={[styles.hug, styles.badge, { borderColor: line, backgroundColor: wash }]}>
        {icon && <Icon name={icon} size={14} colour={text} />}
        <Text size="caption" weight="semibold" style={{ color: text }}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  hug: { flexShrink: 1 },
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderWidth: 1, borderRadius: radii.card },
});
