import { router } from 'expo-router';

import type { TransactionDetail, TransactionParty } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, ButtonRow } from '@/ui';

/** For a send, the form is prefilled with the amount and currency that the recipient got. */
function getSendHref(transaction: TransactionDetail, { contactId, person }: TransactionParty) {
  const amountParams = transaction.type === 'send' && {
    amountMinor: transaction.counterAmountMinor ?? transaction.amountMinor,
    currency: transaction.counterCurrency ?? transaction.currency,
  };
  return contactId
    ? { pathname: '/send', params: { contactId, ...amountParams } }
    : { pathname: `/pay/${person.handle}`, params: { ...amountParams } };
}

export function TransactionActions({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const { id, type, status, party, referenceType } = transaction;
  const isSend = type === 'send';
  // A settlement already belongs to a tab.
  const canSplit = (isSend || type === 'pix') && status === 'completed' && referenceType !== 'tab';

  if (party === null && !canSplit) return null;
  return (
    <ButtonRow>
      {party && (
        <Button
          label={t(isSend ? 'activity.detail.sendAgain' : 'activity.detail.sendBack')}
          size="compact"
          disabled={isLocked}
          onPress={() => router.push(getSendHref(transaction, party))}
        />
      )}
      {canSplit && (
        <Button
          label={t('activity.detail.split')}
          variant="secondary"
          size="compact"
          disabled={isLocked}
          onPress={() => router.push({ pathname: '/add-expense', params: { transactionId: id } })}
        />
      )}
    </ButtonRow>
  );
}
