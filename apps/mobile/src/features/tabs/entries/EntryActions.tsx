import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Share, Tab, TabEntry } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { spacing, TextField } from '@/ui';

import { ConfirmedAction } from '../ConfirmedAction';
import { MAX_DESCRIPTION_LENGTH } from '../expenseForm/expenseValues';
import { getMemberName } from '../memberNames';
import { useAcceptShare, useDeleteEntry, useDisputeShare, useRestoreEntry } from '../queries';
import { SubmitButton } from '../SubmitButton';

interface EntryProps {
  tab: Tab;
  entry: TabEntry;
}

export function EntryActions({ tab, entry }: EntryProps) {
  const isExpense = entry.kind === 'expense';
  const owedShare = entry.shares.find(
    ({ memberId }) => memberId === tab.ownMemberId && memberId !== entry.payerId,
  );

  if (entry.isDeleted) return isExpense && <RestoreButton entry={entry} />;
  if (!entry.canDelete) return null;
  return (
    <View style={styles.actions}>
      {isExpense &&
        owedShare &&
        (owedShare.isDisputed ? (
          <AcceptButton entry={entry} />
        ) : (
          <DisputeButton tab={tab} entry={entry} share={owedShare} />
        ))}
      <DeleteButton entry={entry} />
    </View>
  );
}

function DisputeButton({ tab, entry, share }: EntryProps & { share: Share }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const dispute = useDisputeShare(entry);

  return (
    <ConfirmedAction
      button={{ label: t('tabs.entry.dispute'), icon: 'flag-outline', variant: 'secondary' }}
      title={t('tabs.entry.disputeTitle')}
      message={t('tabs.entry.disputeMessage', {
        amount: formatMoney(share.amountMinor, tab.currency),
        name: getMemberName(tab, entry.payerId),
      })}
      mutation={dispute}
      onConfirm={(closeSheet) => dispute.mutate(reason, { onSuccess: closeSheet })}
    >
      <TextField
        label={t('tabs.entry.disputeReason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_DESCRIPTION_LENGTH}
        enterKeyHint="done"
      />
    </ConfirmedAction>
  );
}

function AcceptButton({ entry }: { entry: TabEntry }) {
  const { t } = useTranslation();
  const acceptance = useAcceptShare(entry);

  return (
    <SubmitButton
      label={t('tabs.entry.accept')}
      variant="secondary"
      error={acceptance.error}
      loading={acceptance.isPending}
      onPress={acceptance.mutate}
    />
  );
}

function DeleteButton({ entry }: { entry: TabEntry }) {
  const { t } = useTranslation();
  const deletion = useDeleteEntry(entry);

  return (
    <ConfirmedAction
      button={{ label: t('common.delete'), variant: 'plainDestructive' }}
      title={t('tabs.entry.deleteTitle')}
      message={t('tabs.entry.deleteMessage')}
      mutation={deletion}
      onConfirm={(closeSheet) => deletion.mutate(undefined, { onSuccess: closeSheet })}
    />
  );
}

function RestoreButton({ entry }: { entry: TabEntry }) {
  const { t } = useTranslation();
  const restoration = useRestoreEntry(entry);

  return (
    <SubmitButton
      label={t('tabs.entry.restore')}
      icon="arrow-undo-outline"
      variant="secondary"
      error={restoration.error}
      loading={restoration.isPending}
      onPress={restoration.mutate}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
