const teal = {
  50: '#F2FFFE',
  100: '#BEFDF8',
  300: '#3FE9DB',
  500: '#14CDBD',
  700: '#03A093',
  800: '#00877C',
};

export const colours = {
  paper: '#FFFFFF',
  ink: '#11181C',
  softInk: '#414141',
  muted: '#5A5A5A',
  /** The lightest grey that text on white may have. */
  faint: '#717171',
  border: '#D0D0D0',
  divider: '#E8E8E8',
  fill: '#F7F7F7',
  switchOff: '#C7C7CC',
  scrim: 'rgba(17, 24, 28, 0.5)',

  accentWash: teal[50],
  accentTint: teal[100],
  accent: teal[500],
  accentDeep: teal[700],
  focus: teal[800],
  link: '#23837B',
  unread: 'rgba(190, 253, 248, 0.4)',

  danger: '#DD2626',
  dangerWash: '#FFF8F8',
  success: '#0E870E',
  successWash: '#F8FEF8',
  warning: '#E9A840',
  warningInk: '#875300',
  warningWash: '#FFF8EB',
};

export const accentGradient = {
  colors: [teal[300], teal[700]],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
} as const;

/** What a badge or a callout means, and the colours that say so. */
export const signals = {
  neutral: { text: colours.softInk, line: colours.border, wash: colours.fill },
  accent: { text: colours.ink, line: colours.accent, wash: colours.accentWash },
  success: { text: colours.success, line: colours.success, wash: colours.successWash },
  warning: { text: colours.warningInk, line: colours.warning, wash: colours.warningWash },
  danger: { text: colours.danger, line: colours.danger, wash: colours.dangerWash },
};
export type Signal = keyof typeof signals;

export const textSizes = { display: 24, title: 21, heading: 18, body: 16, small: 14, caption: 12 };

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const radii = { field: 8, card: 12, tab: 14, sheet: 30, pill: 999 };

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 76;

/** In a wide browser the app is a centred column. The operator's screens take the wide one. */
export const columnWidths = { phone: 480, wide: 1200 };

/** How switches and pills move. */
export const SLIDE = { duration: 180 };
