import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Banner, CountdownRing, spacing, Text } from '@/ui';

const QUOTE_LIFETIME_SECONDS = 30;

interface QuoteCountdownProps {
  remainingSeconds: number;
  label?: string;
}

export function QuoteCountdown({ remainingSeconds, label }: QuoteCountdownProps) {
  const { t } = useTranslation();

  if (remainingSeconds === 0) {
    return <Banner tone="warning" icon="time-outline" message={t('review.quoteExpired')} />;
  }
  return (
    <View style={styles.row}>
      <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={QUOTE_LIFETIME_SECONDS} />
      <Text variant="subhead" color="textSecondary" style={styles.label}>
        {label ?? t('review.quoteValid')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
