import { formatMoney } from '@/i18n';

export const SAVINGS_CURRENCY = 'USD';

export function formatSavingsAmount(amountMinor: number): string {
  return formatMoney(amountMinor, SAVINGS_CURRENCY);
}
