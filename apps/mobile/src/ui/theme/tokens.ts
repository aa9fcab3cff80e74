import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;

export const radius = {
  tile: 12,
  button: 14,
  group: 16,
  card: 20,
  sheet: 24,
  header: 32,
  pill: 999,
} as const;

export const typography = {
  display: { fontSize: 46, lineHeight: 54, fontWeight: '700', letterSpacing: -1.2 },
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.8 },
  title1: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title2: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  title3: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  control: '0 1px 3px rgba(10, 12, 9, 0.12)',
  floating: '0 6px 16px rgba(10, 12, 9, 0.16)',
} as const;
