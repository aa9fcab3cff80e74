import { router } from 'expo-router';

import type { Schedule } from '@/api';
import { formatRelativeDay, formatShortDate, useTranslation } from '@/i18n';
import { Amount, Avatar, ListRow, Text } from '@/ui';

const NO_BREAK_SPACE = '\u00a0';
const RUN_COLORS = { completed: 'textMuted', failed: 'negative', missed: 'warning' } as const;

export function ScheduleRow({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { id, recipientName, amountMinor, currency, status, nextRun, lastRun } = schedule;
  const frequency = t(`recurring.frequencies.${schedule.frequency}`);
  const detail =
    status === 'active' && nextRun
      ? t('recurring.nextRun', { day: formatRelativeDay(nextRun) }).replace(/ /g, NO_BREAK_SPACE)
      : schedule.note;

  return (
    <ListRow
      title={recipientName}
      subtitle={detail ? `${frequency} · ${detail}` : frequency}
      leading={<Avatar name={recipientName} />}
      trailing={
        <>
          <Amount amountMinor={amountMinor} currency={currency} />
          {lastRun && (
            <Text variant="footnote" weight="medium" color={RUN_COLORS[lastRun.status]}>
              {t('recurring.lastRun', {
                status: t(`recurring.runStatuses.${lastRun.status}`),
                date: formatShortDate(lastRun.dueDate),
              })}
            </Text>
          )}
        </>
      }
      onPress={() => router.push(`/recurring/${id}`)}
    />
  );
}
