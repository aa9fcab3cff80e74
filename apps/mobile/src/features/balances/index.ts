export { BalancesGate } from './BalancesGate';
export { chooseCurrency, getBalanceMinor } from './selectors';
export { SourceCurrencyRow } from './SourceCurrencyRow';
export { useBalances } from './queries';
export { useSourceCurrency } from './useSourceCurrency';
