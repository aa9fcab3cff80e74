import { router } from 'expo-router';

import type { Transaction } from '@/api';
import { TransactionRow } from '@/features/activity';
import { useTranslation } from '@/i18n';
import { Group, Section } from '@/ui';

/** Activity signs a move by its effect on the wallet. Here a deposit is the money coming in. */
function signForSavings(transaction: Transaction): Transaction {
  const { type, amountMinor } = transaction;
  return { ...transaction, signedTotalMinor: type === 'savings_out' ? -amountMinor : amountMinor };
}

export function SavingsActivity({ transactions }: { transactions: Transaction[] }) {
  const { t } = useTranslation();

  if (transactions.length === 0) return null;
  return (
    <Section
      title={t('savings.activity')}
      action={{
        label: t('common.seeAll'),
        onPress: () => router.dismissTo('/activity?type=savings_in'),
      }}
    >
      <Group>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={signForSavings(transaction)} />
        ))}
      </Group>
    </Section>
  );
}
