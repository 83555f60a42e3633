import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours, GUTTER, TOUCH_TARGET } from '@/constants/theme';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  selected?: boolean;
  /** Shown after the label. */
  icon?: IconName;
}

export function Chip({ label, selected, icon, style, ...props }: ChipProps): ReactNode {
  return (
    <Tappable {...props} style={[styles.chip, selected && styles.selected, style]}>
      <Text size="small" weight="medium" tone={selected ? 'inverse' : 'ink'}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} colour={selected ? colours.paper : colours.ink} />}
    </Tappable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Keeps chips on one line, which scrolls through its parent's gutters. */
export function ChipStrip({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  line: { gap: 6, paddingHorizontal: GUTTER },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colours.paper,
  },
  selected: { borderColor: colours.ink, backgroundColor: colours.ink },
});
