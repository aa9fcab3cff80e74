import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount, type AmountProps } from './Amount';
import { Text } from './Text';
import { spacing } from './theme';

interface DetailSummaryProps {
  icon: ReactNode;
  amount: Pick<AmountProps, 'amountMinor' | 'currency' | 'signed' | 'struck'>;
  title: string;
  badge?: ReactNode;
}

/** The centred top of a screen about one amount, such as a transaction or a request. */
export function DetailSummary({ icon, amount, title, badge }: DetailSummaryProps) {
  return (
    <View style={styles.summary}>
      {icon}
      <Amount {...amount} variant="display" align="center" />
      <Text variant="headline" align="center">
        {title}
      </Text>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
