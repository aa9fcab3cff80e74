import { Keyboard, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner, Button, spacing, useIsLargeText } from '@/ui';

import { useCancelProposal } from '../queries';

interface ProposalActionsProps {
  proposalId: string;
  disabled: boolean;
  onConfirm: () => void;
}

export function ProposalActions({ proposalId, disabled, onConfirm }: ProposalActionsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lock = useMoneyLock();
  const cancellation = useCancelProposal();
  const buttonStyle = !isLargeText && styles.button;

  return (
    <View style={styles.actions}>
      {lock?.reason === 'unverified' && <Banner icon="lock-closed" title={lock.title} action={lock.action} />}
      {cancellation.error && <Banner tone="negative" message={getErrorMessage(cancellation.error)} />}
      <View style={isLargeText ? styles.column : styles.row}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="compact"
          disabled={disabled || lock?.reason === 'offline'}
          loading={cancellation.isPending}
          onPress={() => cancellation.mutate({ path: { id: proposalId } })}
          style={buttonStyle}
        />
        <Button
          label={t('common.confirm')}
          accessibilityHint={t('assistant.proposal.confirmHint')}
          size="compact"
          disabled={disabled || lock !== null || cancellation.isPending}
          onPress={() => {
            Keyboard.dismiss();
            onConfirm();
          }}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexDirection: 'column-reverse', gap: spacing.sm },
  button: { flex: 1 },
});
