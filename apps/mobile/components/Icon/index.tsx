import type { ReactNode } from 'react';
import { colours } from '@/constants/theme';
import { Glyph } from './Glyph';
import type glyphs from './glyphs.json';

/** To use another of the Ionicons, run `npm run icons -- NAME`. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** A picture beside words. The words, or the button around it, carry the meaning. */
export function Icon({ name, size = 24, colour = colours.ink }: IconProps): ReactNode {
  return <Glyph aria-hidden name={name} size={size} color={colour} />;
}
