/** Each token is also a Tailwind colour: `bg-card`, `border-outline`. Opacity modifiers do not work; use a tint token. */
export const DARK_COLORS = {
  background: '#05000A',
  card: '#120921',
  cardRaised: '#1C1032',
  outline: '#2B1745',
  outlineEmphasis: '#4A2673',
  foreground: '#FFFFFF',
  foregroundSecondary: '#B3A8C4',
  foregroundMuted: '#9689AD',
  primary: '#8B3DFF',
  primaryText: '#BE92FF',
  primaryTint: '#8B3DFF2E',
  onPrimary: '#FFFFFF',
  highlight: '#FFB444',
  highlightText: '#FFB444',
  highlightTint: '#FFB4441F',
  highlightOutline: '#FFB44459',
  onHighlight: '#150920',
  positive: '#3DDC97',
  positiveTint: '#3DDC971A',
  positiveOutline: '#3DDC9759',
  negative: '#FF6B7A',
  negativeTint: '#FF6B7A1A',
  negativeOutline: '#FF6B7A59',
  destructive: '#C92A3D',
  /** A recessed area on a summary card. */
  inset: '#05000A59',
  backdrop: '#000000',
  gradeB: '#A5DC5A',
  positionQB: '#FF7AA8',
  positionRB: '#3DDCC0',
  positionWR: '#62B5FF',
  positionTE: '#FFB86B',
  positionK: '#C79BFF',
  positionDEF: '#B5BFCC',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F7F4FC',
  card: '#FFFFFF',
  cardRaised: '#EFE8F7',
  outline: '#E4D9F0',
  outlineEmphasis: '#C3AEDC',
  foreground: '#150920',
  foregroundSecondary: '#5C5169',
  foregroundMuted: '#6C617A',
  primary: '#7126D6',
  primaryText: '#7126D6',
  primaryTint: '#7126D61A',
  highlightText: '#8A5806',
  highlightOutline: '#8A580659',
  positive: '#09704A',
  positiveTint: '#09704A14',
  positiveOutline: '#09704A4D',
  negative: '#BE2436',
  negativeTint: '#BE243612',
  negativeOutline: '#BE24364D',
  gradeB: '#476F0C',
  positionQB: '#B81D5B',
  positionRB: '#066E5D',
  positionWR: '#0F62B0',
  positionTE: '#96500A',
  positionK: '#7334C9',
  positionDEF: '#55606E',
};

export type ColorScheme = 'dark' | 'light';

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Summary cards are dark in both themes. */
export const SUMMARY_GRADIENTS = {
  violet: ['#3B1480', '#170A2E'],
  gold: ['#3A2808', '#150A20'],
} as const;
