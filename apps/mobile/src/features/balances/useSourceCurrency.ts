import { useState } from 'react';

import type { Money } from '@/api';
import type { CurrencyCode } from '@/i18n';

import { chooseSourceCurrency } from './selectors';

/** The balance that pays an amount in `currency`. It follows the default until the user chooses. */
export function useSourceCurrency(balances: readonly Money[], currency: CurrencyCode) {
  const [chosenCurrency, setChosenCurrency] = useState<CurrencyCode | null>(null);
  return [chosenCurrency ?? chooseSourceCurrency(balances, currency), setChosenCurrency] as const;
}
