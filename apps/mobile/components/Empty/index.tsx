import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';

interface EmptyProps {
  icon: IconName;
  message: string;
}

/** A road sign that shows the icon, with one sentence. Its children are the next action. */
export function Empty({ icon, message, children }: PropsWithChildren<EmptyProps>): ReactNode {
  return (
    <Column align="center" justify="center" gap={16} style={styles.empty}>
      <View aria-hidden>
        <Svg
          width={128}
          height={128}
          fill="none"
          stroke={colours.ink}
          strokeWidth={2}
          strokeLinecap="round"
        >
          <Circle cx={64} cy={64} r={62} fill={colours.accentWash} stroke="none" />
          <Path d="M64 82v28M30 110h68M44 118h10m8 0h10m8 0h4" />
          <Circle cx={64} cy={50} r={32} fill={colours.accentTint} />
          <Circle cx={64} cy={50} r={26} fill={colours.paper} stroke="none" />
        </Svg>
        <View style={styles.sign}>
          <Icon name={icon} size={30} />
        </View>
      </View>
      <Text centred tone="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: 24 },
  sign: {
    position: 'absolute',
    width: 128,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 288 },
});
