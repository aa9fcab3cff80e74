export { useTranslation } from 'react-i18next';

export * from './amountInput';
export * from './currencies';
export * from './dates';
export { i18n } from './instance';
export * from './money';
export * from './parseAmount';
export * from './spellOutAmounts';
