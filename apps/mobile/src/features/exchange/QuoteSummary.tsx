import { getErrorMessage, toApiError, useConnectivity } from '@/api';
import { formatMoney, formatRate, useTranslation } from '@/i18n';
import { QuoteCountdown } from '@/review';
import { Banner, DetailRow, Group, Skeleton, useRemainingSeconds } from '@/ui';

import type { LiveQuote } from './queries';

export function QuoteSummary({ quote, deadlineMs, error, refetch }: LiveQuote) {
  const { t } = useTranslation();
  const connectivity = useConnectivity();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const placeholder = <Skeleton width={96} height={18} />;

  if (connectivity !== 'online') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t(`api.${connectivity}`)}
        message={t('session.needsConnection')}
      />
    );
  }
  if (error) {
    const retry = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner
        tone="negative"
        message={getErrorMessage(error)}
        action={toApiError(error).isRefusal ? undefined : retry}
      />
    );
  }
  return (
    <>
      <Group>
        <DetailRow
          label={t('review.rate')}
          value={quote ? formatRate(quote.rate, quote.fromCurrency, quote.toCurrency) : placeholder}
        />
        <DetailRow
          label={t('review.fee')}
          value={quote ? formatMoney(quote.feeMinor, quote.fromCurrency) : placeholder}
        />
        <DetailRow
          emphasized
          label={t('exchange.total')}
          value={quote ? formatMoney(quote.totalMinor, quote.fromCurrency) : placeholder}
        />
      </Group>
      {quote && (
        <QuoteCountdown
          label={t('exchange.liveRate')}
          remainingSeconds={Math.max(1, remainingSeconds)}
        />
      )}
    </>
  );
}
