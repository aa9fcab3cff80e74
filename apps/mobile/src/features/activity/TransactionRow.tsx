import { router } from 'expo-router';

import type { Transaction } from '@/api';
import { formatRelativeDay, formatTime, useTranslation, type CurrencyCode } from '@/i18n';
import { Amount, ListRow, Text } from '@/ui';

import { getDisplayedAmounts, hasMovedNoMoney } from './describeTransaction';
import { TransactionIcon } from './TransactionIcon';

const STATUS_COLORS = { pending: 'warning', failed: 'negative', cancelled: 'textMuted' } as const;

type TransactionRowProps = {
  transaction: Transaction;
  /** False under a date header, where the row shows its time instead. */
  showDay?: boolean;
  /** The currency of a single-currency list, which decides the side of an exchange to lead with. */
  listCurrency?: CurrencyCode;
  isAmountHidden?: boolean;
};

export function TransactionRow({
  transaction,
  showDay = true,
  listCurrency,
  isAmountHidden = false,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const { id, type, status, title, note, createdAt } = transaction;
  const { primary, secondary } = getDisplayedAmounts(transaction, listCurrency);
  const typeName = t(`activity.types.${type}`);
  const titleStatesType = title === typeName || type === 'savings_in' || type === 'savings_out';
  const description = note || (titleStatesType ? '' : typeName);
  const time = showDay ? formatRelativeDay(createdAt) : formatTime(createdAt);

  return (
    <ListRow
      title={title}
      subtitle={description ? `${description} · ${time}` : time}
      leading={<TransactionIcon transaction={transaction} />}
      trailing={
        <>
          <Amount
            {...primary}
            signed
            struck={hasMovedNoMoney(transaction)}
            hidden={isAmountHidden}
          />
          {status === 'completed' ? (
            secondary && (
              <Amount {...secondary} variant="footnote" color="textMuted" hidden={isAmountHidden} />
            )
          ) : (
            <Text variant="footnote" weight="medium" color={STATUS_COLORS[status]}>
              {t(`activity.statuses.${status}`)}
            </Text>
          )}
        </>
      }
      onPress={() => router.push(`/transactions/${id}`)}
    />
  );
}
