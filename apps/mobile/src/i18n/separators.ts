import { getLocales } from 'expo-localization';

export type Separators = { decimal: string; grouping: string };

const [locale] = getLocales();

/** The separators of the device's region settings, which its numeric keypad also uses. */
export const deviceSeparators: Separators = {
  decimal: locale.decimalSeparator === ',' ? ',' : '.',
  grouping: locale.digitGroupingSeparator || (locale.decimalSeparator === ',' ? '.' : ','),
};

export function groupDigits(digits: string, grouping: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, grouping);
}
