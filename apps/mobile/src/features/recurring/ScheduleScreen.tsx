import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, QueryState } from '@/api';
import { useTranslation } from '@/i18n';
import { ConfirmSheet, Screen, useToast } from '@/ui';

import { FailureCard } from './FailureCard';
import { useDeleteSchedule, useSchedule, useScheduleRuns } from './queries';
import { RunHistory } from './RunHistory';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleFacts, ScheduleSummary } from './ScheduleDetails';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useDeleteSchedule(id);
  // A refetch of a deleted schedule would show "not found" while the screen closes.
  const enabled = !deletion.isPending && !deletion.isSuccess;
  const query = useSchedule(id, { enabled });
  const runsQuery = useScheduleRuns(id, { enabled });

  function finishDeletion() {
    if (!deletion.isSuccess) return deletion.reset();
    showToast({ message: t('recurring.detail.deletedToast') });
    router.dismissTo('/recurring');
  }

  return (
    <Screen
      title={t('recurring.detail.title')}
      onRefresh={() => Promise.all([query.refetch(), runsQuery.refetch()])}
    >
      <QueryState query={query}>
        {(schedule) => (
          <>
            <ScheduleSummary schedule={schedule} />
            {schedule.needsAttention && schedule.lastRun && (
              <FailureCard scheduleId={id} run={schedule.lastRun} />
            )}
            <ScheduleActions schedule={schedule} onDelete={() => setIsConfirmingDeletion(true)} />
            <ScheduleFacts schedule={schedule} />
            <RunHistory schedule={schedule} query={runsQuery} />
            <ConfirmSheet
              destructive
              visible={isConfirmingDeletion && !deletion.isSuccess}
              title={t('recurring.detail.deleteTitle')}
              message={t('recurring.detail.deleteMessage', { name: schedule.recipientName })}
              confirmLabel={t('recurring.detail.deleteConfirm')}
              loading={deletion.isPending}
              error={deletion.error ? getErrorMessage(deletion.error) : undefined}
              onConfirm={() => deletion.mutate()}
              onClose={() => setIsConfirmingDeletion(false)}
              onClosed={finishDeletion}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
