import { StyleSheet, View } from 'react-native';

import { getErrorMessage, previewScheduleRetry, retrySchedule, type ScheduleRun } from '@/api';
import { formatDate, formatShortDate, useTranslation } from '@/i18n';
import { useReview } from '@/review';
import { useMoneyLock } from '@/session';
import { Button, ButtonRow, Card, FieldMessage, IconTile, spacing, Text } from '@/ui';

import { useScheduleAction } from './queries';

/** The last run, which failed, with the choice to pay it now or to skip it. */
export function FailureCard({ scheduleId, run }: { scheduleId: string; run: ScheduleRun }) {
  const { t } = useTranslation();
  const openReview = useReview();
  const isLocked = useMoneyLock() !== null;
  const dismissal = useScheduleAction(scheduleId);
  const path = { id: scheduleId };

  function reviewRetry() {
    openReview({
      title: t('recurring.failure.reviewTitle'),
      successTitle: t('send.successTitle'),
      loadPreview: async () => (await previewScheduleRetry({ path })).data,
      confirm: async ({ idempotencyKey }) => {
        const { data } = await retrySchedule({ path, body: { idempotencyKey } });
        return { transaction: data };
      },
      getRows: () => [{ label: t('recurring.failure.dueDate'), value: formatDate(run.dueDate) }],
      doneHref: `/recurring/${scheduleId}`,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="alert-circle" tone="negative" />
        <View accessible style={styles.texts}>
          <Text variant="headline">
            {t('recurring.failure.title', { date: formatShortDate(run.dueDate) })}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {run.failureReason}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('recurring.failure.retry')}
          size="compact"
          disabled={isLocked}
          onPress={reviewRetry}
        />
        <Button
          label={t('recurring.failure.dismiss')}
          variant="secondary"
          size="compact"
          disabled={isLocked}
          loading={dismissal.isPending}
          onPress={() => dismissal.mutate('dismiss')}
        />
      </ButtonRow>
      {dismissal.isError && <FieldMessage error={getErrorMessage(dismissal.error)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
