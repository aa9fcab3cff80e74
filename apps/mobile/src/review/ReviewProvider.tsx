import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';

import type { Preview } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { useToast } from '@/ui';

import { ResultContext, ReviewContext, type ResultActions, type ReviewActions } from './contexts';
import { ReviewSheet } from './ReviewSheet';
import type { ReviewRequest } from './types';
import { useActionRunner } from './useActionRunner';

interface Review {
  request: ReviewRequest;
  /** Identifies the `useReview` call that opened it. */
  ownerId: string;
  /** New at each opening, and so never shared by two different previews. */
  idempotencyKey: string;
  /** True once another screen has covered the owner's. */
  isAbandoned?: boolean;
}

/** Hosts the one Review sheet, and takes a confirmed action to Result. */
export function ReviewProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { run, start, retry, stopRetrying } = useActionRunner();
  const [review, setReview] = useState<Review | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isRemedyFlow, setIsRemedyFlow] = useState(false);
  // Requests to reopen when their owner's screen regains focus, by owner id.
  const suspendedRequests = useRef(new Map<string, ReviewRequest>());
  const hasLeftUnknownResult = useRef(false);
  const status = run?.outcome.status;

  function showResult() {
    hasLeftUnknownResult.current = false;
    router.navigate('/result');
  }

  /** Shows the latest action again, detached from the screen that started it. */
  function reopenResult() {
    setReview(null);
    setIsRemedyFlow(false);
    showResult();
  }

  const reportOutcome = useEffectEvent(() => {
    // Only an action restored from storage has no review.
    if (status === 'unknown' && !review) showResult();
    if (!run || status === 'unknown' || !hasLeftUnknownResult.current) return;
    hasLeftUnknownResult.current = false;
    const amount = formatMoney(run.action.amountMinor, run.action.currency);
    showToast({
      kind: 'info',
      message: t('review.result.resolved', { amount }),
      onPress: reopenResult,
    });
  });
  useEffect(() => reportOutcome(), [status]);

  function open(ownerId: string, request: ReviewRequest) {
    // A second action could repeat the first, so its outcome has to be known before another starts.
    if (status === 'unknown') return reopenResult();
    setReview({ request, ownerId, idempotencyKey: randomUUID() });
    setIsSheetVisible(true);
  }

  function suspend({ ownerId, request }: Review) {
    suspendedRequests.current.set(ownerId, request);
    setIsSheetVisible(false);
  }

  async function execute({ request, idempotencyKey }: Review, preview: Preview) {
    const { amountMinor, currency, recipient } = preview;
    const subtitle =
      request.getSubtitle?.(preview) ??
      (recipient ? t('review.toRecipient', { name: recipient.name }) : undefined);
    await start(
      { idempotencyKey, successTitle: request.successTitle, amountMinor, currency, subtitle },
      () => request.confirm({ idempotencyKey, preview }),
    );
    setIsRemedyFlow(suspendedRequests.current.size > 0);
    setIsSheetVisible(false);
    showResult();
  }

  const reviewActions: ReviewActions = {
    open,
    resume(ownerId) {
      const request = suspendedRequests.current.get(ownerId);
      suspendedRequests.current.delete(ownerId);
      if (request) open(ownerId, request);
    },
    discard: (ownerId) => suspendedRequests.current.delete(ownerId),
    abandon: (ownerId) =>
      setReview((current) =>
        current?.ownerId === ownerId ? { ...current, isAbandoned: true } : current,
      ),
  };

  const resultActions: ResultActions = {
    run: run ?? null,
    isRemedyFlow,
    retry,
    reviewAgain: review
      ? () => {
          suspend(review);
          router.back();
        }
      : undefined,
    leave() {
      hasLeftUnknownResult.current = status === 'unknown';
      stopRetrying();
      // The stack ends with the suspended payment's screen, the remedy's screen and Result.
      if (isRemedyFlow) router.dismiss(2);
      else if (review?.request.doneHref) router.dismissTo(review.request.doneHref);
      else router.dismissAll();
    },
  };

  if (run === undefined) return null;
  return (
    <ReviewContext value={reviewActions}>
      <ResultContext value={resultActions}>{children}</ResultContext>
      {review && (
        <ReviewSheet
          key={review.idempotencyKey}
          request={review.request}
          visible={isSheetVisible}
          isAbandoned={review.isAbandoned ?? false}
          onClose={() => setIsSheetVisible(false)}
          onConfirmed={(preview) => void execute(review, preview)}
          onRemedy={({ href }) => {
            suspend(review);
            router.push(href);
          }}
        />
      )}
    </ReviewContext>
  );
}
