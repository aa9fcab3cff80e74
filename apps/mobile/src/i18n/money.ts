import { getCurrencySymbol, getDecimalCount, type CurrencyCode } from './currencies';
import { i18n } from './instance';
import { deviceSeparators, groupDigits, type Separators } from './separators';

export type MoneyOptions = {
  /** Prefixes a positive amount with "+". A negative amount always has "−". */
  signed?: boolean;
  separators?: Separators;
};

export type MoneyParts = { sign: string; symbol: string; integer: string; fraction: string };

const MINUS_SIGN = '\u2212';
const RATE_SIGNIFICANT_DIGITS = 5;

/** Splits minor units by string slicing, so no floating-point division can change a digit. */
export function getMoneyParts(
  amountMinor: number,
  currency: CurrencyCode,
  { signed = false, separators = deviceSeparators }: MoneyOptions = {},
): MoneyParts {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  const integerLength = digits.length - decimalCount;
  const positiveSign = signed && amountMinor > 0 ? '+' : '';

  return {
    sign: amountMinor < 0 ? MINUS_SIGN : positiveSign,
    symbol: getCurrencySymbol(currency),
    integer: groupDigits(digits.slice(0, integerLength), separators.grouping),
    fraction: decimalCount > 0 ? separators.decimal + digits.slice(integerLength) : '',
  };
}

/** "$1,234.50" */
export function formatMoney(
  amountMinor: number,
  currency: CurrencyCode,
  options?: MoneyOptions,
): string {
  const { sign, symbol, integer, fraction } = getMoneyParts(amountMinor, currency, options);
  return sign + symbol + integer + fraction;
}

/** "minus 1,234.50 US dollars". Screen readers skip "−" and misread symbols such as "R$". */
export function formatSpokenMoney(
  amountMinor: number,
  currency: CurrencyCode,
  options?: MoneyOptions,
): string {
  const { sign, integer, fraction } = getMoneyParts(amountMinor, currency, options);
  const amount = `${integer}${fraction} ${i18n.t(`currencies.${currency}.plural`)}`;
  if (sign === '') return amount;
  return i18n.t(amountMinor < 0 ? 'amount.spokenNegative' : 'amount.spokenPositive', { amount });
}

/** A fraction, if there is one, has at least two digits: "5.40", but "152". */
function formatDecimal(value: number, options: Intl.NumberFormatOptions): string {
  const [integer = '', fraction] = new Intl.NumberFormat('en-US', {
    ...options,
    useGrouping: false,
  })
    .format(value)
    .split('.');
  const groupedInteger = groupDigits(integer, deviceSeparators.grouping);
  return fraction
    ? groupedInteger + deviceSeparators.decimal + fraction.padEnd(2, '0')
    : groupedInteger;
}

/** "1 USD = 0.9215 EUR", from the server's decimal string. */
export function formatRate(
  rate: string,
  fromCurrency: CurrencyCode,
  toCurrency: CurrencyCode,
): string {
  const value = formatDecimal(Number(rate), { maximumSignificantDigits: RATE_SIGNIFICANT_DIGITS });
  return `1 ${fromCurrency} = ${value} ${toCurrency}`;
}

/** "5.00%" for 500 basis points. */
export function formatPercent(basisPoints: number): string {
  return `${formatDecimal(basisPoints / 100, { minimumFractionDigits: 2 })}%`;
}
