import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

import { i18n } from './instance';

/** An ISO date or date-time from the API, epoch milliseconds, or a Date. */
export type DateValue = string | number | Date;

const timePattern = getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm\u00A0a';

/** Reads "2027-01-31" as local midnight. `new Date` would read it as UTC and shift the day. */
export function parseDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** "2027-01-31", the API's date format, in the device's time zone. */
export function formatIsoDate(value: DateValue): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** "Jan 31, 2027" */
export function formatDate(value: DateValue): string {
  return format(parseDate(value), 'MMM d, yyyy');
}

/** "Jan 5", or "Dec 30, 2026" in another year. */
export function formatShortDate(value: DateValue): string {
  const date = parseDate(value);
  return isThisYear(date) ? format(date, 'MMM d') : formatDate(date);
}

/** "14:32" or "2:32 PM", by the device's clock setting. */
export function formatTime(value: DateValue): string {
  return format(parseDate(value), timePattern);
}

/** "Jan 31, 2027 at 14:32" */
export function formatDateTime(value: DateValue): string {
  return i18n.t('common.dateAtTime', { date: formatDate(value), time: formatTime(value) });
}

function getRelativeDayName(date: Date): string | null {
  const dayOffset = differenceInCalendarDays(date, new Date());
  if (dayOffset === -1) return i18n.t('common.yesterday');
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  return null;
}

/** "Today", "Yesterday", "Tomorrow", "Jan 5", or "Dec 30, 2026" in another year. */
export function formatRelativeDay(value: DateValue): string {
  const date = parseDate(value);
  return getRelativeDayName(date) ?? formatShortDate(date);
}

/** The heading of a day in a list: "Today" or "Tuesday, Jan 5". */
export function formatDayHeading(value: DateValue): string {
  const date = parseDate(value);
  return getRelativeDayName(date) ?? `${format(date, 'EEEE')}, ${formatRelativeDay(date)}`;
}

/** The time alone for today, otherwise with its day: "14:32" or "Jan 5 at 14:32". */
export function formatRecentTime(value: DateValue): string {
  const date = parseDate(value);
  if (isToday(date)) return formatTime(date);
  return i18n.t('common.dateAtTime', { date: formatRelativeDay(date), time: formatTime(date) });
}
