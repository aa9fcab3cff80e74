import { router } from 'expo-router';

import { QueryState, type Schedule } from '@/api';
import { useTranslation } from '@/i18n';
import { ReviewButton } from '@/review';
import { useMoneyLock } from '@/session';
import { EmptyView, Group, Screen, Section } from '@/ui';

import { useSchedules } from './queries';
import { ScheduleRow } from './ScheduleRow';

const STATUSES = ['active', 'paused', 'ended'] as const;

export function RecurringScreen() {
  const { t } = useTranslation();
  const query = useSchedules();

  return (
    <Screen
      title={t('recurring.title')}
      onRefresh={query.refetch}
      footer={
        <ReviewButton
          label={t('recurring.newSchedule')}
          onPress={() => router.push('/recurring/new')}
        />
      }
    >
      <QueryState query={query}>
        {(schedules) =>
          schedules.length > 0 ? <ScheduleSections schedules={schedules} /> : <NoSchedules />
        }
      </QueryState>
    </Screen>
  );
}

function NoSchedules() {
  const { t } = useTranslation();
  const lock = useMoneyLock();

  return (
    <EmptyView
      icon="repeat"
      title={t('recurring.empty.title')}
      message={t('recurring.empty.message')}
      action={lock?.action}
    />
  );
}

function ScheduleSections({ schedules }: { schedules: Schedule[] }) {
  const { t } = useTranslation();
  const sections = STATUSES.map((status) => ({
    status,
    rows: schedules.filter((schedule) => schedule.status === status),
  })).filter(({ rows }) => rows.length > 0);

  return (
    <>
      {sections.map(({ status, rows }) => (
        <Section key={status} size="small" title={t(`recurring.statuses.${status}`)}>
          <Group>
            {rows.map((schedule) => (
              <ScheduleRow key={schedule.id} schedule={schedule} />
            ))}
          </Group>
        </Section>
      ))}
    </>
  );
}
