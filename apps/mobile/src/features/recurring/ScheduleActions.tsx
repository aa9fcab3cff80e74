import { ErrorBanner, type Schedule } from '@/api';
import { formatRelativeDay, i18n, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, ButtonRow, useToast } from '@/ui';

import { useScheduleAction } from './queries';

function describeNewStatus({ status, nextRun }: Schedule): string {
  if (status === 'paused') return i18n.t('recurring.detail.pausedToast');
  if (nextRun === null) return i18n.t('recurring.detail.endedToast');
  return i18n.t('recurring.detail.resumedToast', { day: formatRelativeDay(nextRun) });
}

type ScheduleActionsProps = { schedule: Schedule; onDelete: () => void };

export function ScheduleActions({ schedule, onDelete }: ScheduleActionsProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLocked = useMoneyLock() !== null;
  const mutation = useScheduleAction(schedule.id);
  const action = schedule.status === 'active' ? 'pause' : 'resume';

  function changeStatus() {
    mutation.mutate(action, {
      onSuccess: (changed) => showToast({ message: describeNewStatus(changed) }),
    });
  }

  return (
    <>
      <ButtonRow>
        {schedule.status !== 'ended' && (
          <Button
            label={t(`recurring.detail.${action}`)}
            icon={action === 'pause' ? 'pause' : 'play'}
            variant={action === 'resume' && !schedule.needsAttention ? 'primary' : 'secondary'}
            size="compact"
            loading={mutation.isPending}
            disabled={isLocked}
            onPress={changeStatus}
          />
        )}
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="destructive"
          size="compact"
          disabled={isLocked}
          onPress={onDelete}
        />
      </ButtonRow>
      <ErrorBanner error={mutation.error} />
    </>
  );
}
