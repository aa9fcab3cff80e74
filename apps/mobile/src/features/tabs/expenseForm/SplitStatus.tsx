import { formatMoney, useTranslation } from '@/i18n';
import { Banner, Text } from '@/ui';

import type { LivePreview } from './useLivePreview';

/** Stays above the keyboard: what is left to assign, or why the expense cannot be saved. */
export function SplitStatus({ live, isExact }: { live: LivePreview; isExact: boolean }) {
  const { t } = useTranslation();
  const { preview, hasFailed, retry } = live;

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        message={t('tabs.form.previewFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!preview) return null;
  const { refusalCode, refusalMessage, unassignedMinor, currency } = preview;
  if (refusalMessage && refusalCode !== 'split_mismatch') {
    return <Banner tone="negative" message={refusalMessage} />;
  }
  if (!isExact) return null;

  const amount = formatMoney(Math.abs(unassignedMinor), currency);
  const mismatch =
    unassignedMinor > 0
      ? ({ text: t('tabs.form.leftToAssign', { amount }), color: 'warning' } as const)
      : ({ text: t('tabs.form.overAssigned', { amount }), color: 'negative' } as const);
  const { text, color } = unassignedMinor
    ? mismatch
    : ({ text: t('tabs.form.allAssigned'), color: 'positive' } as const);
  return (
    <Text variant="subhead" weight="semibold" align="center" color={color} aria-live="polite">
      {text}
    </Text>
  );
}
