import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, type Preview } from '@/api';
import { formatMoney, i18n, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import {
  Banner,
  Button,
  ErrorView,
  Sheet,
  Skeleton,
  SkeletonList,
  spacing,
  useRemainingSeconds,
} from '@/ui';

import { QuoteCountdown } from './QuoteCountdown';
import { ReviewDetails } from './ReviewDetails';
import type { Remedy, ReviewRequest } from './types';
import { useConfirmation } from './useConfirmation';

interface ReviewSheetProps {
  request: ReviewRequest;
  visible: boolean;
  /** Closes the sheet, unless a payment is in flight. */
  isAbandoned: boolean;
  onClose: () => void;
  onConfirmed: (preview: Preview) => void;
  onRemedy: (remedy: Remedy) => void;
}

function findRemedies(request: ReviewRequest, preview: Preview): Remedy[] {
  // A balance after the payment is negative by what is missing.
  const shortfallMinor = -(preview.balanceAfterMinor ?? 0);
  const remedies: ReviewRequest['remedies'] = {
    insufficient_balance: {
      label: i18n.t('review.addFunds'),
      href: `/add-funds?currency=${preview.sourceCurrency}&amountMinor=${shortfallMinor}`,
    },
    ...request.remedies,
  };
  return [remedies[preview.refusalCode ?? ''] ?? []].flat();
}

export function ReviewSheet({
  request,
  visible,
  isAbandoned,
  onClose,
  onConfirmed,
  onRemedy,
}: ReviewSheetProps) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const [isOverridden, setIsOverridden] = useState(false);
  const previewQuery = useQuery({
    queryKey: ['reviewPreview', useId(), isOverridden],
    queryFn: () => request.loadPreview({ isOverridden }),
    // The figures must not change while the user reads them, so only the user refetches.
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
  });
  const { data: preview, error, isFetching } = previewQuery;
  const refetchPreview = () => void previewQuery.refetch();

  const deadlineMs = preview?.quote
    ? previewQuery.dataUpdatedAt + preview.quote.expiresInSeconds * 1000
    : null;
  const remainingSeconds = useRemainingSeconds(deadlineMs ?? 0);
  const amount = preview ? formatMoney(preview.amountMinor, preview.currency) : '';
  const { confirm, isConfirming, deviceCheckError } = useConfirmation({
    promptMessage: t('review.deviceCheck.prompt', { amount }),
    deadlineMs,
    onConfirmed: () => preview && onConfirmed(preview),
  });

  function renderFooter(preview: Preview) {
    const isRefused = preview.refusalCode !== null && preview.refusalCode !== 'quote_expired';
    const isExpired =
      preview.refusalCode === 'quote_expired' || (deadlineMs !== null && remainingSeconds === 0);
    const remedies = lock ? [] : findRemedies(request, preview);
    const confirmLabel = t('review.confirm', { amount });

    if (isConfirming) return <Button label={confirmLabel} loading onPress={confirm} />;
    if (!lock && preview.refusalCode === request.override?.refusalCode) {
      return (
        <>
          <Banner tone="warning" message={preview.refusalMessage ?? undefined} />
          <Button label={request.override.label} onPress={() => setIsOverridden(true)} />
        </>
      );
    }
    if (lock || isRefused) {
      return (
        <>
          {lock ? (
            <Banner tone="warning" title={lock.title} message={lock.message} />
          ) : (
            <Banner tone="negative" message={preview.refusalMessage ?? undefined} />
          )}
          {remedies.length > 0 && (
            <View style={styles.remedies}>
              {remedies.map((remedy, index) => (
                <Button
                  key={remedy.label}
                  label={remedy.label}
                  variant={index === 0 ? 'primary' : 'secondary'}
                  size={remedies.length > 1 ? 'compact' : 'regular'}
                  style={styles.remedy}
                  onPress={() => onRemedy(remedy)}
                />
              ))}
            </View>
          )}
          <Button label={confirmLabel} disabled onPress={confirm} />
        </>
      );
    }
    if (isExpired) {
      return (
        <>
          {error ? (
            <Banner tone="negative" message={getErrorMessage(error)} />
          ) : (
            <QuoteCountdown remainingSeconds={0} />
          )}
          <Button
            label={t('review.refreshQuote')}
            icon="refresh"
            loading={isFetching}
            onPress={refetchPreview}
          />
        </>
      );
    }
    return (
      <>
        {!!deviceCheckError && <Banner tone="negative" message={deviceCheckError} />}
        {deadlineMs !== null && <QuoteCountdown remainingSeconds={remainingSeconds} />}
        <Button label={confirmLabel} icon="lock-closed" onPress={confirm} />
      </>
    );
  }

  return (
    <Sheet
      title={request.title}
      visible={visible && (!isAbandoned || isConfirming)}
      dismissible={!isConfirming || !visible}
      onClose={onClose}
      footer={preview && renderFooter(preview)}
      testID="review-sheet"
    >
      {preview && <ReviewDetails request={request} preview={preview} />}
      {!preview && error && <ErrorView message={getErrorMessage(error)} onRetry={refetchPreview} />}
      {!preview && !error && (
        <>
          <Skeleton width="55%" height={46} />
          <SkeletonList />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remedies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  remedy: { flexGrow: 1 },
});
