import { router } from 'expo-router';

import { getErrorMessage, QueryState, type Schedule, type ScheduleRun } from '@/api';
import { formatDate, useTranslation } from '@/i18n';
import { Amount, Button, FieldMessage, Group, IconTile, ListRow, Section } from '@/ui';

import type { RunsQuery } from './queries';

const RUN_TILES = {
  completed: { icon: 'checkmark', tone: 'positive' },
  failed: { icon: 'close', tone: 'negative' },
  missed: { icon: 'time-outline', tone: 'warning' },
} as const;

export function RunHistory({ schedule, query }: { schedule: Schedule; query: RunsQuery }) {
  const { t } = useTranslation();
  const runs = query.data;

  return (
    <Section title={t('recurring.detail.history')}>
      {runs === undefined ? (
        <QueryState query={query} />
      ) : (
        <Group>
          {runs.map((run) => (
            <RunRow key={run.id} schedule={schedule} run={run} />
          ))}
          {runs.length === 0 && (
            <ListRow
              title={t('recurring.detail.noRunsTitle')}
              subtitle={t('recurring.detail.noRunsMessage')}
              leading={<IconTile icon="calendar-outline" />}
            />
          )}
        </Group>
      )}
      {query.isFetchNextPageError && <FieldMessage error={getErrorMessage(query.error)} />}
      {query.hasNextPage && (
        <Button
          label={t('recurring.detail.showMore')}
          variant="plain"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function RunRow({ schedule, run }: { schedule: Schedule; run: ScheduleRun }) {
  const { t } = useTranslation();
  const { status, transactionId } = run;
  const statusName = t(`recurring.runStatuses.${status}`);
  const reason = status === 'missed' ? t('recurring.detail.missedReason') : run.failureReason;

  return (
    <ListRow
      title={formatDate(run.dueDate)}
      subtitle={reason ? `${statusName} · ${reason}` : statusName}
      leading={<IconTile {...RUN_TILES[status]} />}
      trailing={
        <Amount
          amountMinor={schedule.amountMinor}
          currency={schedule.currency}
          struck={status !== 'completed'}
        />
      }
      onPress={transactionId ? () => router.push(`/transactions/${transactionId}`) : undefined}
    />
  );
}
