import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { Text } from '@/components/Text';
import { colours, radii, textSizes } from '@/constants/theme';
import type { MapPin } from './scene';

const PIN = { width: 32, height: 40 };
const CAPTION_HEIGHT = 22;

type PinLook = Omit<MapPin, 'point'>;

const hasCaption = ({ kind, text }: PinLook): boolean => kind !== 'stop' && Boolean(text);

export const pinHeight = (pin: PinLook): number =>
  PIN.height + (hasCaption(pin) ? CAPTION_HEIGHT : 0);

const PIN_FACES: Record<MapPin['kind'], ReactNode> = {
  pickup: <Circle cx={16} cy={15} r={5} />,
  destination: <Rect x={11.5} y={10.5} width={9} height={9} rx={1} />,
  person: <Path d="M16 7a4 4 0 1 1 0 8 4 4 0 0 1 0-8ZM9.5 21c1-6 12-6 13 0-3 3-10 3-13 0Z" />,
  stop: null,
};

/** Its tip is the middle of its lower edge. Like the map's own names, its text keeps its size. */
export function PinSymbol(pin: PinLook): ReactNode {
  const words = (
    <Text
      weight="bold"
      tone="inverse"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.words}
    >
      {pin.text}
    </Text>
  );
  return (
    <View testID={`${pin.kind}-pin`} style={styles.pin}>
      {hasCaption(pin) && <View style={styles.caption}>{words}</View>}
      <Svg {...PIN} fill={colours.paper}>
        <Path
          d="M16 39.5C13.5 31 2 26 2 15a14 14 0 0 1 28 0c0 11-11.5 16-14 24.5Z"
          fill={colours.ink}
          stroke={colours.paper}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {PIN_FACES[pin.kind]}
      </Svg>
      {pin.kind === 'stop' && <View style={styles.number}>{words}</View>}
    </View>
  );
}

/** A car from above, facing north. */
export function CarSymbol(): ReactNode {
  return (
    <Svg testID="car" width={48} height={48} strokeLinecap="round">
      <Rect x={11.5} y={2} width={25} height={45} rx={11} fill={colours.ink} opacity={0.14} />
      <Path d="m11.5 18.5 3-1m22 1-3-1" stroke={colours.focus} strokeWidth={2.5} />
      <Path
        d="M24 3.5c7 0 10 3 10 9v25c0 5-3 7-10 7s-10-2-10-7v-25c0-6 3-9 10-9Z"
        fill={colours.accent}
        stroke={colours.focus}
      />
      <Path
        d="M16 16q8-5 16 0l-1.5 6q-6.5-2-13 0ZM18 35q6 1.5 12 0l1 4q-7 3-14 0ZM15.3 21l1.4 3v9l-1.4 2ZM32.7 21l-1.4 3v9l1.4 2Z"
        fill={colours.ink}
      />
      <Path d="m16.5 8 2.5-1.8M31.5 8 29 6.2" stroke={colours.paper} strokeWidth={1.8} />
    </Svg>
  );
}

export function MyDot(): ReactNode {
  return (
    <Svg testID="my-dot" width={40} height={40}>
      <Circle cx={20} cy={20} r={20} fill={colours.accent} opacity={0.22} />
      <Circle cx={20} cy={20} r={8} fill={colours.focus} stroke={colours.paper} strokeWidth={3} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  caption: {
    height: CAPTION_HEIGHT,
    maxWidth: 120,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.pill,
    backgroundColor: colours.ink,
  },
  number: { position: 'absolute', top: 7 },
  words: { fontSize: textSizes.caption, lineHeight: 16 },
});
