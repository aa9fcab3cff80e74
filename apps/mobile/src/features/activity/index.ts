export { getAmountFacts } from './describeTransaction';
export { FactGroup } from './FactGroup';
export { useTransaction, useTransactions } from './queries';
export { RequestRow } from './RequestRow';
export { StatementButton } from './StatementButton';
export { TransactionList } from './TransactionList';
export { TransactionRow } from './TransactionRow';
export { useShareReceipt } from './useShareReceipt';
