import { endOfMonth } from 'date-fns/endOfMonth';
import { isMatch } from 'date-fns/isMatch';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import type { Transaction } from '@/api';
import { formatIsoDate, isCurrencyCode, type CurrencyCode } from '@/i18n';

import type { TransactionFilters } from './queries';

export const TYPES_BY_CATEGORY = {
  send: ['send'],
  receive: ['receive'],
  exchange: ['exchange'],
  deposit: ['deposit'],
  withdrawal: ['withdrawal'],
  pix: ['pix'],
  savings: ['savings_in', 'savings_out', 'interest'],
  refund: ['refund'],
} satisfies Record<string, [Transaction['type'], ...Transaction['type'][]]>;

export type Category = keyof typeof TYPES_BY_CATEGORY;
export const CATEGORIES = Object.keys(TYPES_BY_CATEGORY) as Category[];
export const STATUSES = ['completed', 'pending', 'failed', 'cancelled'] as const;
export const PERIODS = ['last7Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;

export type Period = (typeof PERIODS)[number];
export type DateRange = { startDate?: string; endDate?: string };

export type FilterSelection = DateRange & {
  category?: Category;
  status?: Transaction['status'];
  currency?: CurrencyCode;
};

export function getPeriodRange(period: Period): DateRange {
  const today = new Date();
  const lastMonth = subMonths(today, 1);
  const ranges: Record<Period, [start: Date, end?: Date]> = {
    last7Days: [subDays(today, 6)],
    thisMonth: [startOfMonth(today)],
    lastMonth: [startOfMonth(lastMonth), endOfMonth(lastMonth)],
    thisYear: [startOfYear(today)],
  };
  const [start, end] = ranges[period];
  return { startDate: formatIsoDate(start), endDate: end && formatIsoDate(end) };
}

function parseIsoDate(value: string | undefined): string | undefined {
  return value?.length === 10 && isMatch(value, 'yyyy-MM-dd') ? value : undefined;
}

/** Reads the filters of a link such as `/activity?type=send`, and ignores invalid values. */
export function parseFilterParams(params: Record<string, string | undefined>): FilterSelection {
  return {
    category: CATEGORIES.find((category) =>
      TYPES_BY_CATEGORY[category].some((type) => type === params.type),
    ),
    status: STATUSES.find((status) => status === params.status),
    currency: isCurrencyCode(params.currency) ? params.currency : undefined,
    startDate: parseIsoDate(params.startDate),
    endDate: parseIsoDate(params.endDate),
  };
}

export function buildFilters(
  { category, ...selection }: FilterSelection,
  search: string,
): TransactionFilters {
  return {
    ...selection,
    type: category && TYPES_BY_CATEGORY[category],
    search: search.trim() || undefined,
  };
}
