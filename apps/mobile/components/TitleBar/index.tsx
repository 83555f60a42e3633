import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colours, TOUCH_TARGET } from '@/constants/theme';

export interface TitleBarProps {
  title: string;
  /** Back, or the bell. */
  left?: ReactNode;
  /** One action, or a provider's Offline/Online pill. */
  right?: ReactNode;
}

export function TitleBar({ title, left, right }: TitleBarProps): ReactNode {
  const [rightWidth, setRightWidth] = useState(TOUCH_TARGET);
  return (
    <View style={styles.bar}>
      {/* It mirrors the right side to centre the title, and gives way first when room is short. */}
      <View style={[styles.left, { flexBasis: rightWidth }]}>{left}</View>
      <Text
        role="heading"
        centred
        size="heading"
        weight="medium"
        numberOfLines={2}
        maxFontSizeMultiplier={rightWidth > TOUCH_TARGET ? 1.2 : 1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={styles.right}
        onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  left: { minWidth: TOUCH_TARGET, flexShrink: 1e6, alignItems: 'flex-start' },
  title: { flexGrow: 1, padding: 4 },
  right: { minWidth: TOUCH_TARGET },
});
