import type { Savings } from '@/api';
import { formatDate, useTranslation } from '@/i18n';
import { DetailRow, Group, Section } from '@/ui';

import { formatSavingsAmount } from './currency';

export function InterestSection({ savings }: { savings: Savings }) {
  const { t } = useTranslation();

  return (
    <Section title={t('savings.interest.title')} footnote={t('savings.interest.footnote')}>
      <Group>
        <DetailRow
          testID="accrued-interest"
          label={t('savings.interest.accrued')}
          value={formatSavingsAmount(savings.accruedMinor)}
          valueColor={savings.accruedMinor > 0 ? 'positive' : 'textPrimary'}
        />
        <DetailRow
          label={t('savings.interest.nextCredit')}
          value={formatDate(savings.nextCreditDate)}
        />
        <DetailRow
          label={t('savings.interest.earned')}
          value={formatSavingsAmount(savings.earnedMinor)}
        />
      </Group>
    </Section>
  );
}
