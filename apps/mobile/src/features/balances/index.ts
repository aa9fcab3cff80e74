export { BalancesGate } from './BalancesGate';
export { chooseCurrency, chooseSourceCurrency, getBalanceMinor } from './selectors';
export { SourceCurrencyRow } from './SourceCurrencyRow';
export { useBalances } from './queries';
