import type { Money } from '@/api';
import { CURRENCY_CODES, type CurrencyCode } from '@/i18n';

interface CurrencyChoice {
  /** Typically a route parameter, so it may be any text. */
  requested?: string;
  excluded?: string;
  balances: readonly Money[];
}

export function getBalanceMinor(balances: readonly Money[], currency: CurrencyCode): number {
  return balances.find((balance) => balance.currency === currency)?.amountMinor ?? 0;
}

/** Returns `requested` if it is supported, or else the first currency that the user holds. */
export function chooseCurrency({ requested, excluded, balances }: CurrencyChoice): CurrencyCode {
  const candidates = CURRENCY_CODES.filter((currency) => currency !== excluded);
  return (
    candidates.find((currency) => currency === requested) ??
    candidates.find((currency) => getBalanceMinor(balances, currency) > 0) ??
    candidates[0]!
  );
}

/** Returns the balance that pays an amount in `currency` by default: that one, if it is held. */
export function chooseSourceCurrency(
  balances: readonly Money[],
  currency: CurrencyCode,
): CurrencyCode {
  const heldBalances = balances.filter(({ amountMinor }) => amountMinor > 0);
  const source = heldBalances.find((balance) => balance.currency === currency) ?? heldBalances[0];
  return source?.currency ?? currency;
}
