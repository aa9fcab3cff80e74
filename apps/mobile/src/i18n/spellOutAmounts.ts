import { CURRENCY_CODES, getCurrencySymbol } from './currencies';
import { i18n } from './instance';

const CURRENCY_BY_SYMBOL = new Map(CURRENCY_CODES.map((code) => [getCurrencySymbol(code), code]));
const SYMBOL_PATTERN = [...CURRENCY_BY_SYMBOL.keys()].join('|').replaceAll('$', '\\$');
const DIGITS_PATTERN = "\\d+(?:[.,'’\\u00A0\\u202F]\\d+)*";
const AMOUNT_PATTERN = new RegExp(`(\\u2212?)(${SYMBOL_PATTERN})(${DIGITS_PATTERN})`, 'g');

/** Rewrites the amounts in `text` for a screen reader: "$25.00" becomes "25.00 US dollars". */
export function spellOutAmounts(text: string): string {
  return text.replace(AMOUNT_PATTERN, (match, sign: string, symbol: string, digits: string) => {
    const currency = CURRENCY_BY_SYMBOL.get(symbol);
    if (!currency) return match;
    const amount = `${digits} ${i18n.t(`currencies.${currency}.plural`)}`;
    return sign ? i18n.t('amount.spokenNegative', { amount }) : amount;
  });
}
