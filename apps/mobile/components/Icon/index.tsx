import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colours } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** A picture beside words. The words, or the button around it, carry the meaning. */
export function Icon({ name, size = 24, colour = colours.ink }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colour} />;
}
