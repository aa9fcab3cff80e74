import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';
export type Theme = { scheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};
