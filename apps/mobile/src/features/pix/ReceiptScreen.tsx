import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryState, type PixReceipt, type PixRefund, type Transaction } from '@/api';
import { FactGroup, getAmountFacts, useShareReceipt } from '@/features/activity';
import { formatDateTime, formatMoney, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import {
  Amount,
  Banner,
  Button,
  Group,
  IconTile,
  ListRow,
  radius,
  Screen,
  Section,
  Skeleton,
} from '@/ui';

import { formatProof } from './describeProof';
import { NoteSheet } from './NoteSheet';
import { ProofCard } from './ProofCard';
import { usePixReceipt } from './queries';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shareReceipt = useShareReceipt();
  const query = usePixReceipt(id);
  const receipt = query.data;

  return (
    <Screen
      title={t('pix.receipt.title')}
      onRefresh={query.refetch}
      footer={
        receipt?.transaction.status === 'completed' && (
          <Button
            label={t('activity.detail.share')}
            icon="share-outline"
            onPress={() => shareReceipt(formatProof(receipt))}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<Skeleton width="100%" height={480} radius={radius.sheet} />}
      >
        {(data) => <Receipt receipt={data} />}
      </QueryState>
    </Screen>
  );
}

function Receipt({ receipt }: { receipt: PixReceipt }) {
  const { t } = useTranslation();
  const { transaction, refunds } = receipt;

  return (
    <>
      {transaction.status === 'failed' && (
        <Banner tone="negative" message={transaction.failureReason} />
      )}
      <ProofCard receipt={receipt} />
      {refunds.length > 0 && <Refunds refunds={refunds} />}
      <ReceiptActions transaction={transaction} />
      {transaction.status !== 'failed' && (
        <Section title={t('pix.receipt.yourPayment')}>
          <FactGroup facts={getAmountFacts(transaction)} />
        </Section>
      )}
    </>
  );
}

function Refunds({ refunds }: { refunds: PixRefund[] }) {
  const { t } = useTranslation();

  return (
    <Group>
      {refunds.map(({ id, transactionId, brlMinor, usdMinor, createdAt }) => (
        <ListRow
          key={id}
          title={t('pix.receipt.refunded', { amount: formatMoney(brlMinor, 'BRL') })}
          subtitle={formatDateTime(createdAt)}
          leading={<IconTile icon="arrow-undo-outline" tone="positive" />}
          trailing={<Amount amountMinor={usdMinor} currency="USD" signed />}
          onPress={transactionId ? () => router.push(`/transactions/${transactionId}`) : undefined}
        />
      ))}
    </Group>
  );
}

function ReceiptActions({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { id, note, status } = transaction;

  return (
    <>
      <Group>
        <ListRow
          label={note ? t('notes.label') : undefined}
          title={note || t('pix.receipt.addNote')}
          leading={<IconTile icon="create-outline" />}
          disabled={isLocked}
          onPress={() => setIsEditingNote(true)}
        />
        {status === 'completed' && (
          <ListRow
            title={t('activity.detail.split')}
            leading={<IconTile icon="people-outline" />}
            disabled={isLocked}
            onPress={() => router.push({ pathname: '/add-expense', params: { transactionId: id } })}
          />
        )}
      </Group>
      <NoteSheet
        transaction={transaction}
        visible={isEditingNote}
        onClose={() => setIsEditingNote(false)}
      />
    </>
  );
}
