import type { Schedule } from '@/api';
import { buildNoteRows } from '@/features/notes';
import { formatRelativeDay, useTranslation } from '@/i18n';
import { Avatar, Badge, DetailRow, DetailSummary, Group } from '@/ui';

import { buildRecurrenceRows, formatRunTime } from './describeSchedule';

const STATUS_BADGES = {
  active: { tone: 'positive', icon: 'repeat' },
  paused: { tone: 'warning', icon: 'pause' },
  ended: { tone: 'neutral', icon: 'flag' },
} as const;

export function ScheduleSummary({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { recipientName, amountMinor, currency, status } = schedule;

  return (
    <DetailSummary
      icon={<Avatar name={recipientName} size={64} />}
      amount={{ amountMinor, currency }}
      title={t('recurring.detail.recipient', { name: recipientName })}
      badge={<Badge label={t(`recurring.statuses.${status}`)} {...STATUS_BADGES[status]} />}
    />
  );
}

export function ScheduleFacts({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { status, nextRun, currency, note } = schedule;

  return (
    <Group>
      {status === 'active' && !!nextRun && (
        <DetailRow
          label={t('recurring.detail.nextTransfer')}
          value={t('common.dateAtTime', {
            date: formatRelativeDay(nextRun),
            time: formatRunTime(),
          })}
        />
      )}
      {[...buildRecurrenceRows(schedule), ...buildNoteRows(note)].map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      <DetailRow
        label={t('recurring.detail.paidFrom')}
        value={t('recurring.detail.balance', { currency })}
      />
    </Group>
  );
}
