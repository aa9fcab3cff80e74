import type { Savings } from '@/api';
import { formatDate, formatPercent, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner } from '@/ui';

export function IneligibilityBanner({ savings }: { savings: Savings }) {
  const { t } = useTranslation();
  const lock = useMoneyLock();

  if (lock?.reason === 'unverified') {
    const { title, message, action } = lock;
    return <Banner icon="lock-closed" title={title} message={message} action={action} />;
  }
  if (savings.ineligibilityMessage === null) return null;
  return (
    <Banner
      tone="warning"
      title={savings.ineligibilityMessage}
      message={t(`savings.ineligible.${savings.balanceMinor > 0 ? 'with' : 'without'}Balance`)}
    />
  );
}

export function RateChangeBanner({
  savings: { rateChange, currentRateBps },
}: {
  savings: Savings;
}) {
  const { t } = useTranslation();

  if (rateChange === null) return null;
  return (
    <Banner
      tone="brand"
      icon={rateChange.rateBps > currentRateBps ? 'trending-up' : 'trending-down'}
      title={t('savings.rateChange.title', { rate: formatPercent(rateChange.rateBps) })}
      message={t('savings.rateChange.message', { date: formatDate(rateChange.effectiveDate) })}
    />
  );
}
