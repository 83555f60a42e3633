import type { CarClass } from '@dlt/domain/contract/vehicles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { colours } from '@/constants/theme';

interface Shape {
  body: string;
  windows: string;
  wheels: number[];
  /** Where the tail and the nose are. */
  ends: [number, number];
}

const HATCHBACK: Shape = {
  body: 'M13 33q-3 0-3-4v-6l6-9q1.5-2 5-2h19q3 0 5 2l8 7 9 2q4 1 4 5v2q0 3-3 3Z',
  windows: 'M16 21l3.5-5.5q.5-1 2-1H30V21ZM32 14.5h8q2 0 3 1l6 5.5H32Z',
  wheels: [21, 55],
  ends: [10, 66],
};
const SALOON: Shape = {
  body: 'M6 33q-3 0-3-3v-6q0-2 3-2.5l8-1 8-7q2-1.5 5-1.5h14q3 0 5 1.5l10 7.5 13 2q4 1 4 4v3q0 3-3 3Z',
  windows: 'M18.5 21l5.5-5.5q1-1 3-1h6V21ZM35 14.5h6q2 0 3.5 1l7 5.5H35Z',
  wheels: [18, 59],
  ends: [3, 73],
};
const VAN: Shape = {
  body: 'M8 33q-3 0-3-3V10q0-4 4-4h40q4 0 6 3l8 11 5 2q3 1.5 3 5v3q0 3-3 3Z',
  windows: 'M9 10h14v9H9ZM25 10h15v9H25ZM42 10h8q1.5 0 2.5 1.5L58 19H42Z',
  wheels: [18, 58],
  ends: [5, 71],
};
const ESTATE: Shape = {
  body: 'M7 33q-3 0-3-3v-8l4-9q1-2 4-2h30q3 0 5 2l9 8 12 2q4 1 4 4v3q0 3-3 3ZM14 8h25M18 8v3M35 8v3',
  windows: 'M8.5 21l3-7H20v7ZM22 14h11v7H22ZM35 14h7q1.5 0 2.5 1l7 6H35Z',
  wheels: [18, 58],
  ends: [4, 72],
};

const L_PLATE = (
  <>
    <Rect x={25} y={1} width={11} height={11} rx={1.5} fill={colours.paper} />
    <Path d="M29 3.5v5.5h4" stroke={colours.danger} strokeWidth={1.8} fill="none" />
  </>
);
const TAXI_SIGN = <Path d="m29 12 1.5-4.5h8L40 12Z" fill={colours.warning} />;

const CARS: Record<CarClass | 'lesson' | 'taxi', Shape & { paint: string; sign?: ReactNode }> = {
  economy: { ...HATCHBACK, paint: colours.accent },
  comfort: { ...SALOON, paint: colours.border },
  van: { ...VAN, paint: colours.paper },
  custom: { ...ESTATE, paint: colours.accentTint },
  lesson: { ...HATCHBACK, paint: colours.paper, sign: L_PLATE },
  taxi: { ...SALOON, paint: colours.accent, sign: TAXI_SIGN },
};

/** A car from the side. */
export function CarPicture({ kind, width }: { kind: keyof typeof CARS; width: number }): ReactNode {
  const { body, windows, wheels, ends, paint, sign } = CARS[kind];
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 76 40" width={width} height={(width * 40) / 76}>
        <Ellipse cx={38} cy={38} rx={35} ry={1.8} fill={colours.divider} />
        <G stroke={colours.ink} strokeWidth={1.1} strokeLinejoin="round" strokeLinecap="round">
          {sign}
          <Path d={body} fill={paint} />
        </G>
        <Path d={windows} fill={colours.ink} />
        <Rect x={ends[0] + 0.5} y={24} width={3} height={2.5} fill={colours.danger} />
        <Rect x={ends[1] - 5.5} y={25} width={4} height={2.2} rx={1} fill={colours.warning} />
        {wheels.map((x) => (
          <Circle
            key={x}
            cx={x}
            cy={32.5}
            r={4}
            fill={colours.paper}
            stroke={colours.ink}
            strokeWidth={3.4}
          />
        ))}
      </Svg>
    </View>
  );
}
