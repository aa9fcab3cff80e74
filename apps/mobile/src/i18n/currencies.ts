import { i18n } from './instance';

const currencyFormats = {
  USD: { symbol: '$', decimalCount: 2 },
  EUR: { symbol: '€', decimalCount: 2 },
  GBP: { symbol: '£', decimalCount: 2 },
  BRL: { symbol: 'R$', decimalCount: 2 },
  MXN: { symbol: 'MX$', decimalCount: 2 },
  CAD: { symbol: 'CA$', decimalCount: 2 },
  AUD: { symbol: 'A$', decimalCount: 2 },
  CHF: { symbol: 'CHF\u00A0', decimalCount: 2 },
  JPY: { symbol: '¥', decimalCount: 0 },
} as const;

export type CurrencyCode = keyof typeof currencyFormats;

export const CURRENCY_CODES = Object.keys(currencyFormats) as CurrencyCode[];

/** Narrows untrusted input, such as a route parameter. */
export function isCurrencyCode(value: unknown): value is CurrencyCode {
  return CURRENCY_CODES.some((code) => code === value);
}

export function getCurrencySymbol(currency: CurrencyCode): string {
  return currencyFormats[currency].symbol;
}

export function getDecimalCount(currency: CurrencyCode): number {
  return currencyFormats[currency].decimalCount;
}

export function getCurrencyName(currency: CurrencyCode): string {
  return i18n.t(`currencies.${currency}.name`);
}
