import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colours } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, align, justify, grow, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={8}
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: colours.divider }} />;
}
