import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, router, useIsFocused } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { getTransactionOptions, type Transaction } from '@/api';
import { useTranslation } from '@/i18n';
import { PushPrompt } from '@/live';
import {
  Amount,
  Button,
  DetailRow,
  Group,
  playHaptic,
  Screen,
  spacing,
  StatusMark,
  Text,
  useAnnouncement,
} from '@/ui';

import { ResultContext, type ResultActions } from './contexts';
import { describeResult } from './describeResult';
import type { ActionRun } from './useActionRunner';

const PENDING_POLL_INTERVAL_MS = 3_000;

/** Follows a pending transaction. Polling covers the time without a WebSocket. */
function useLatestTransaction(initial: Transaction | undefined): Transaction | undefined {
  const { data } = useQuery({
    ...getTransactionOptions({ path: { id: initial?.id ?? '' } }),
    enabled: initial?.status === 'pending',
    refetchInterval: ({ state }) =>
      (state.data ?? initial)?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
  return data ?? initial;
}

/** Android's back button would return to the filled-in form and invite a second payment. */
function useBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

export function ResultScreen() {
  const actions = use(ResultContext);
  return actions?.run ? <Result {...actions} run={actions.run} /> : <Redirect href="/" />;
}

function Result({
  run,
  isRemedyFlow,
  retry,
  reviewAgain,
  leave,
}: ResultActions & { run: ActionRun }) {
  const { t } = useTranslation();
  const { action, outcome } = run;
  const applied = outcome.status === 'applied' ? outcome : undefined;
  const transaction = useLatestTransaction(applied?.transaction ?? undefined);
  const { status, title, message } = describeResult(run, transaction);
  const retryMutation = useMutation({ mutationFn: retry, meta: { invalidate: false } });
  const canRetry = run.send !== undefined;
  const canReviewAgain = status === 'failed' && reviewAgain !== undefined;

  useAnnouncement(message ? `${title}. ${message}` : title);
  useBackButton(() => !retryMutation.isPending && leave());
  useEffect(() => {
    if (status !== 'pending') void playHaptic(status === 'success' ? 'success' : 'error');
  }, [status]);

  const footer = (
    <>
      {canRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          loading={retryMutation.isPending}
          onPress={() => retryMutation.mutate()}
        />
      )}
      {canReviewAgain && <Button label={t('review.result.tryAgain')} onPress={reviewAgain} />}
      {transaction && status !== 'failed' && (
        <Button
          label={applied?.detailsLink?.label ?? t('review.result.viewDetails')}
          variant="plain"
          onPress={() =>
            router.push(applied?.detailsLink?.href ?? `/transactions/${transaction.id}`)
          }
        />
      )}
      <Button
        label={isRemedyFlow ? t('review.result.backToPayment') : t('common.done')}
        variant={canRetry || canReviewAgain ? 'secondary' : 'primary'}
        disabled={retryMutation.isPending}
        onPress={leave}
      />
    </>
  );

  return (
    <Screen leading="none" footer={footer}>
      <View style={styles.summary} testID={`result-${status}`}>
        <StatusMark status={status} />
        <Text variant="title2" align="center" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        <Amount
          variant="display"
          align="center"
          amountMinor={action.amountMinor}
          currency={action.currency}
          struck={status === 'failed'}
        />
        {!!action.subtitle && (
          <Text variant="headline" align="center">
            {action.subtitle}
          </Text>
        )}
        {!!message && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {applied?.rows && (
        <Group>
          {applied.rows.map((row, index) => (
            <DetailRow key={index} {...row} />
          ))}
        </Group>
      )}
      {applied && status !== 'failed' && !isRemedyFlow && <PushPrompt />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.lg },
  message: { marginTop: spacing.md },
});
