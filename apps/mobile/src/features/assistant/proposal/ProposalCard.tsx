import { StyleSheet, View } from 'react-native';

import type { Proposal } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import {
  Amount,
  Badge,
  DetailRow,
  Group,
  IconTile,
  spacing,
  Text,
  useRemainingSeconds,
  type IconName,
  type Tone,
} from '@/ui';

import { buildProposalRows, describeCounterparty } from './describeProposal';
import { ProposalActions } from './ProposalActions';

const ACTION_ICONS: Record<Proposal['action'], IconName> = {
  send: 'arrow-up',
  request: 'arrow-down',
  split: 'people',
  settle: 'checkmark-done',
  exchange: 'swap-horizontal',
  recurring: 'repeat',
  pix: 'qr-code',
  savings_in: 'leaf-outline',
  savings_out: 'leaf-outline',
};

const STATE_TONES: Record<Proposal['state'], Tone> = {
  proposed: 'warning',
  confirmed: 'positive',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface ProposalCardProps {
  proposal: Proposal;
  /** When `proposal.expiresInSeconds` was read, on the device's clock. */
  loadedAtMs: number;
  /** True while a message that may replace this Proposal awaits its reply. */
  disabled: boolean;
  onConfirm: (proposal: Proposal) => void;
}

export function ProposalCard({ proposal, loadedAtMs, disabled, onConfirm }: ProposalCardProps) {
  const { t } = useTranslation();
  const isOpenOnServer = proposal.state === 'proposed';
  const remainingSeconds = useRemainingSeconds(
    isOpenOnServer ? loadedAtMs + proposal.expiresInSeconds * 1000 : 0,
  );
  const state = isOpenOnServer && remainingSeconds === 0 ? 'expired' : proposal.state;
  const isVoid = state === 'cancelled' || state === 'expired';

  return (
    <Group testID={`proposal-${state}`}>
      <View style={styles.summary}>
        <View style={styles.header}>
          <IconTile
            icon={ACTION_ICONS[proposal.action]}
            tone={isVoid ? 'neutral' : 'brand'}
            size={28}
          />
          <Text variant="subhead" weight="semibold" color="textSecondary" style={styles.action}>
            {t(`assistant.proposal.actions.${proposal.action}`)}
          </Text>
          <Badge
            label={t(`assistant.proposal.states.${state}`)}
            tone={STATE_TONES[state]}
            icon={state === 'confirmed' ? 'checkmark' : undefined}
          />
        </View>
        <View accessible>
          <Amount
            variant={isVoid ? 'title2' : 'largeTitle'}
            amountMinor={proposal.amountMinor}
            currency={proposal.currency}
            struck={isVoid}
          />
          <Text variant="headline" color={isVoid ? 'textMuted' : 'textPrimary'}>
            {describeCounterparty(proposal)}
          </Text>
        </View>
      </View>
      {!isVoid && (
        <View style={styles.details}>
          {buildProposalRows(proposal).map((row) => (
            <DetailRow key={row.label} {...row} compact />
          ))}
          <DetailRow
            label={t('review.total')}
            value={formatMoney(proposal.totalMinor, proposal.sourceCurrency)}
            emphasized
            compact
          />
        </View>
      )}
      {state === 'proposed' && (
        <ProposalActions
          proposalId={proposal.id}
          disabled={disabled}
          onConfirm={() => onConfirm(proposal)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1 },
  details: { paddingVertical: spacing.sm },
});
