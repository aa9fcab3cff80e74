import { router } from 'expo-router';

import type { Schedule } from '@/api';
import { useTranslation } from '@/i18n';
import { Amount, Group, IconTile, ListRow, Section } from '@/ui';

type FailedSchedulesProps = { schedules: Schedule[]; isAmountHidden: boolean };

/** Home's list of failed runs. Each row opens its schedule, which can retry or skip the run. */
export function FailedSchedules({ schedules, isAmountHidden }: FailedSchedulesProps) {
  const { t } = useTranslation();

  if (schedules.length === 0) return null;
  return (
    <Section title={t('recurring.failure.heading')}>
      <Group>
        {schedules.map(({ id, recipientName, amountMinor, currency, lastRun }) => (
          <ListRow
            key={id}
            title={t('recurring.failure.rowTitle', { name: recipientName })}
            subtitle={lastRun?.failureReason}
            leading={<IconTile icon="repeat" tone="negative" />}
            trailing={
              <Amount amountMinor={amountMinor} currency={currency} hidden={isAmountHidden} />
            }
            onPress={() => router.push(`/recurring/${id}`)}
          />
        ))}
      </Group>
    </Section>
  );
}
