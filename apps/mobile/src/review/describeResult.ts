import type { Transaction } from '@/api';
import { i18n } from '@/i18n';

import type { ActionRun } from './useActionRunner';

export interface ResultDescription {
  status: 'success' | 'pending' | 'failed';
  title: string;
  message?: string;
}

function describePending(message: string): ResultDescription {
  return { status: 'pending', title: i18n.t('review.result.pendingTitle'), message };
}

function describeFailure(reason: string): ResultDescription {
  return { status: 'failed', title: i18n.t('review.result.failedTitle'), message: reason };
}

/** `transaction` is the latest state of the transaction that the action created, if any. */
export function describeResult(
  { action, outcome, send }: ActionRun,
  transaction: Transaction | undefined,
): ResultDescription {
  if (outcome.status === 'unknown') {
    return describePending(
      send ? i18n.t('review.result.retryMessage') : i18n.t('review.result.resolvingMessage'),
    );
  }
  if (outcome.status === 'failed') return describeFailure(outcome.reason);
  if (transaction?.status === 'pending') {
    return describePending(i18n.t('review.result.pendingMessage'));
  }
  if (transaction && transaction.status !== 'completed') {
    return describeFailure(transaction.failureReason || i18n.t('review.result.noMoneyMoved'));
  }
  return { status: 'success', title: action.successTitle, message: outcome.message };
}
