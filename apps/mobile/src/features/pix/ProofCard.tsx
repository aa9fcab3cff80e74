import { View } from 'react-native';

import type { PixReceipt } from '@/api';
import { useTranslation } from '@/i18n';
import { Amount, createStyles, DetailRow, radius, spacing, StatusMark, Text } from '@/ui';

import { BRAZILIAN_SEPARATORS, getProofRows } from './describeProof';

const STATUS_MARKS = {
  completed: 'success',
  pending: 'pending',
  failed: 'failed',
  cancelled: 'failed',
} as const;

/** The part of a receipt that the payer shows to the merchant. */
export function ProofCard({ receipt }: { receipt: PixReceipt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = receipt.transaction;

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <StatusMark status={STATUS_MARKS[status]} />
        <Text
          variant="title2"
          align="center"
          accessibilityRole="header"
          accessibilityLanguage="pt-BR"
          style={styles.status}
        >
          {t(`pix.proof.statuses.${status}`)}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center" style={styles.translation}>
          {t(`pix.receipt.statuses.${status}`)}
        </Text>
        <Amount
          variant="display"
          align="center"
          amountMinor={receipt.brlMinor}
          currency="BRL"
          separators={BRAZILIAN_SEPARATORS}
          struck={STATUS_MARKS[status] === 'failed'}
        />
        <Text variant="headline" align="center">
          {receipt.payee.payeeName}
        </Text>
      </View>
      <View style={styles.rows}>
        {getProofRows(receipt).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        {receipt.endToEndId !== '' && (
          <View style={styles.identifier}>
            <Text variant="footnote" color="textSecondary" accessibilityLanguage="pt-BR">
              {t('pix.proof.endToEndId')}
            </Text>
            <Text variant="caption" weight="medium" selectable>
              {receipt.endToEndId}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.sheet, backgroundColor: colors.card },
  summary: { alignItems: 'center', padding: spacing.xl },
  status: { marginTop: spacing.md },
  translation: { marginBottom: spacing.sm },
  rows: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  identifier: {
    gap: 2,
    margin: spacing.sm,
    marginBottom: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.group,
    backgroundColor: colors.fill,
  },
}));
