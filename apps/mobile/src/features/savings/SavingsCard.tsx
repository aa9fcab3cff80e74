import { router } from 'expo-router';

import { formatPercent, useTranslation } from '@/i18n';
import { Amount, Group, IconTile, ListRow } from '@/ui';

import { SAVINGS_CURRENCY } from './currency';

type SavingsCardProps = { balanceMinor: number; rateBps: number; isAmountHidden: boolean };

export function SavingsCard({ balanceMinor, rateBps, isAmountHidden }: SavingsCardProps) {
  const { t } = useTranslation();

  return (
    <Group>
      <ListRow
        testID="savings-card"
        title={t('savings.title')}
        subtitle={t('savings.yearlyRate', { rate: formatPercent(rateBps) })}
        subtitleColor="brandText"
        leading={<IconTile icon="leaf" tone="brand" />}
        trailing={
          <Amount amountMinor={balanceMinor} currency={SAVINGS_CURRENCY} hidden={isAmountHidden} />
        }
        showChevron
        onPress={() => router.push('/savings')}
      />
    </Group>
  );
}
