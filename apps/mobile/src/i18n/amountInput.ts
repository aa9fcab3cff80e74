import type { CurrencyCode } from './currencies';
import { getMoneyParts } from './money';
import { deviceSeparators, groupDigits, type Separators } from './separators';

/*
 * An amount field stores exactly what the user typed and only displays grouping. If the two were
 * one string, deleting the last digit of "1,234" would leave "1,23", which parses as 1.23.
 */

/** Four or more leading digits, after which a separator can only be a decimal separator. */
const GROUPABLE_PATTERN = /^([1-9]\d{3,})(?:[.,](\d*))?$/;

/** The text that prefills a field with `amountMinor`: "1234.50", or "20" for a whole amount. */
export function formatAmountText(
  amountMinor: number,
  currency: CurrencyCode,
  separators: Separators = deviceSeparators,
): string {
  const { integer, fraction } = getMoneyParts(amountMinor, currency, {
    separators: { ...separators, grouping: '' },
  });
  return /[1-9]/.test(fraction) ? integer + fraction : integer;
}

/** The text that a field displays for `typedText`. */
export function groupAmountText(
  typedText: string,
  separators: Separators = deviceSeparators,
): string {
  const match = GROUPABLE_PATTERN.exec(typedText);
  if (match === null) return typedText;

  const [, integer = '', fraction] = match;
  const groupedInteger = groupDigits(integer, separators.grouping);
  return fraction === undefined ? groupedInteger : groupedInteger + separators.decimal + fraction;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index === -1 ? first.length : index;
}

function differsByLastCharacter(first: string, second: string): boolean {
  return first.slice(0, -1) === second || second.slice(0, -1) === first;
}

/** Maps an edit of the displayed text back to typed text, without the displayed grouping. */
export function applyAmountEdit(
  typedText: string,
  editedText: string,
  separators: Separators = deviceSeparators,
): string {
  if (!GROUPABLE_PATTERN.test(typedText)) return editedText;

  const displayed = [...groupAmountText(typedText, separators)];
  const edited = [...editedText];
  const isTyped = (character: string) => character !== separators.grouping;

  // During fast typing the native field still has the grouping of an earlier keystroke.
  const ungroupedText = edited.filter(isTyped).join('');
  if (differsByLastCharacter(ungroupedText, displayed.filter(isTyped).join(''))) {
    return ungroupedText;
  }

  const prefixLength = countCommonPrefix(displayed, edited);
  const suffixLength = countCommonPrefix(
    displayed.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const suffixIndex = edited.length - suffixLength;
  const inserted = edited.slice(prefixLength, suffixIndex);
  const removedCount = displayed.length - prefixLength - suffixLength;

  // Several characters that replace a selection are a paste, whose separators are the user's own.
  if (inserted.length > 1 && removedCount > 0) return editedText;

  return [
    ...edited.slice(0, prefixLength).filter(isTyped),
    ...inserted,
    ...edited.slice(suffixIndex).filter(isTyped),
  ].join('');
}

/** The text that prefills an amount field from an untrusted `amountMinor` route parameter. */
export function formatAmountParameter(
  parameter: string | undefined,
  currency: CurrencyCode,
): string {
  return parameter && /^[1-9]\d{0,10}$/.test(parameter)
    ? formatAmountText(Number(parameter), currency)
    : '';
}
