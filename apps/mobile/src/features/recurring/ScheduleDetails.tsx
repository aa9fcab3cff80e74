import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@/api';
import { buildNoteRows } from '@/features/send';
import { formatRelativeDay, useTranslation } from '@/i18n';
import { Amount, Avatar, Badge, DetailRow, Group, spacing, Text } from '@/ui';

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
    <View style={styles.summary}>
      <Avatar name={recipientName} size={64} />
      <Amount variant="display" align="center" amountMinor={amountMinor} currency={currency} />
      <Text variant="headline" align="center">
        {t('recurring.detail.recipient', { name: recipientName })}
      </Text>
      <Badge label={t(`recurring.statuses.${status}`)} {...STATUS_BADGES[status]} />
    </View>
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

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
