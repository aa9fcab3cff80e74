import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/api';
import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Banner, Button, ButtonRow, spacing } from '@/ui';

import { useCancelProposal } from '../queries';

interface ProposalActionsProps {
  proposalId: string;
  disabled: boolean;
  onConfirm: () => void;
}

export function ProposalActions({ proposalId, disabled, onConfirm }: ProposalActionsProps) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const cancellation = useCancelProposal();

  return (
    <View style={styles.actions}>
      {lock?.reason === 'unverified' && (
        <Banner icon="lock-closed" title={lock.title} action={lock.action} />
      )}
      <ErrorBanner error={cancellation.error} />
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="compact"
          disabled={disabled || lock?.reason === 'offline'}
          loading={cancellation.isPending}
          onPress={() => cancellation.mutate({ path: { id: proposalId } })}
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
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.md },
});
