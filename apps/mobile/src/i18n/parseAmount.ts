import { getDecimalCount, type CurrencyCode } from './currencies';
import { i18n } from './instance';
import { getMoneyParts } from './money';
import { deviceSeparators, type Separators } from './separators';

export type AmountError =
  'empty' | 'invalid' | 'negative' | 'zero' | 'tooManyDecimals' | 'decimalsNotAllowed' | 'tooLarge';

export type ParsedAmount =
  { amountMinor: number; error: null } | { amountMinor: null; error: AmountError };

type Digits = { integer: string; fraction: string };

const MAX_INTEGER_DIGITS = 9;
const EXAMPLE_AMOUNT_MINOR = 1550;

/** Digits with at most one separator: "15", "15,38", ".5". */
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, then optionally a different separator and decimals: "1.234,56", "1 470". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** One separator before three digits, which is grouping in some locales and decimals in others. */
const AMBIGUOUS_PATTERN = /^\d+([.,])\d{3}$/;

function splitDigits(text: string, separators: Separators): Digits | null {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  const allowsGrouping = !ambiguousSeparator || ambiguousSeparator === separators.grouping;

  const grouped = allowsGrouping ? GROUPED_PATTERN.exec(text) : null;
  if (grouped) {
    const [, integer = '', , fraction = ''] = grouped;
    return { integer: integer.replace(/\D/g, ''), fraction };
  }

  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (ungrouped) {
    const [, integer = '', fraction = ''] = ungrouped;
    return { integer: integer.replace(/^0+/, ''), fraction };
  }
  return null;
}

function createFailure(error: AmountError): ParsedAmount {
  return { amountMinor: null, error };
}

/** Converts typed text to minor units. It never rounds: extra decimals are an error. */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  separators: Separators = deviceSeparators,
): ParsedAmount {
  const trimmedText = text.trim();
  if (trimmedText === '') return createFailure('empty');
  if (/^[-−–]/.test(trimmedText)) return createFailure('negative');

  const digits = splitDigits(trimmedText, separators);
  if (digits === null) return createFailure('invalid');
  if (digits.integer.length > MAX_INTEGER_DIGITS) return createFailure('tooLarge');

  const decimalCount = getDecimalCount(currency);
  if (digits.fraction.length > decimalCount) {
    return createFailure(decimalCount === 0 ? 'decimalsNotAllowed' : 'tooManyDecimals');
  }

  const amountMinor = Number(digits.integer + digits.fraction.padEnd(decimalCount, '0'));
  return amountMinor === 0 ? createFailure('zero') : { amountMinor, error: null };
}

export function getAmountErrorMessage(error: AmountError, currency: CurrencyCode): string {
  const { integer, fraction } = getMoneyParts(EXAMPLE_AMOUNT_MINOR, currency);
  return i18n.t(`amount.errors.${error}`, { currency, example: integer + fraction });
}

/** A react-hook-form `validate` rule: true, or the message to show. */
export function validateAmount(text: string, currency: CurrencyCode): true | string {
  const { error } = parseAmount(text, currency);
  return error === null ? true : getAmountErrorMessage(error, currency);
}
