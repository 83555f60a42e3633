import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colours, fonts, textSizes } from '@/constants/theme';
import { fontLength } from './scalable';

const tones = {
  ink: colours.ink,
  muted: colours.muted,
  link: colours.link,
  danger: colours.danger,
  success: colours.success,
  warning: colours.warningInk,
  inverse: colours.paper,
};

/** Text that is already large grows less, or its words would not fit across a phone. */
const GREATEST_SCALES: Record<string, number> = { display: 1.5, title: 1.6, heading: 1.8 };

export interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  tone?: keyof typeof tones;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps there. */
  grow?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  centred,
  grow,
  maxFontSizeMultiplier = GREATEST_SCALES[size],
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        {
          color: tones[tone],
          fontFamily: fonts[weight],
          fontSize: fontLength(textSizes[size], maxFontSizeMultiplier),
          lineHeight: fontLength(textSizes[size] * 1.25, maxFontSizeMultiplier),
          flexShrink: 1,
          minWidth: 0,
        },
        centred && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

/** The title of a section, which screen readers can jump to. */
export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" aria-level={2} size="heading" weight="semibold" {...props} />;
}
