import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import type { Schedule } from '@/api';
import { formatDate, formatTime, i18n, parseDate } from '@/i18n';
import type { ReviewRow } from '@/review';

const RUN_HOUR = 9;
const SHORTEST_MONTH_DAY_COUNT = 28;

type Recurrence = Pick<Schedule, 'frequency' | 'startDate'> & { endDate?: string | null };

/** "9:00 AM" or "09:00" */
export function formatRunTime(): string {
  return formatTime(setHours(startOfToday(), RUN_HOUR));
}

/** "Every Monday" or "Every month on the 5th" */
export function describeCadence({ frequency, startDate }: Recurrence): string {
  const date = parseDate(startDate);
  if (frequency === 'weekly') {
    return i18n.t('recurring.cadence.weekly', { weekday: format(date, 'EEEE') });
  }
  const key = date.getDate() > SHORTEST_MONTH_DAY_COUNT ? 'monthEnd' : 'monthly';
  return i18n.t(`recurring.cadence.${key}`, { day: format(date, 'do') });
}

/** Says when money leaves. A start of today, after the run hour, is due at once. */
export function describeTiming({ currency, startDate }: Pick<Schedule, 'currency' | 'startDate'>) {
  const isDue = isPast(setHours(parseDate(startDate), RUN_HOUR));
  const key = isDue ? 'timingWhenDue' : 'timing';
  return i18n.t(`recurring.review.${key}`, { currency, time: formatRunTime() });
}

export function buildRecurrenceRows(recurrence: Recurrence): ReviewRow[] {
  const { startDate, endDate } = recurrence;
  return [
    { label: i18n.t('recurring.review.repeats'), value: describeCadence(recurrence) },
    { label: i18n.t('recurring.review.firstTransfer'), value: formatDate(startDate) },
    {
      label: i18n.t('recurring.review.ends'),
      value: endDate ? formatDate(endDate) : i18n.t('recurring.review.openEnded'),
    },
  ];
}
