import { StyleSheet, View } from 'react-native';

import { useTranslation, type CurrencyCode } from '@/i18n';
import { Amount, Text } from '@/ui';

interface NetProps {
  netMinor: number;
  currency: CurrencyCode;
}

/** The trailing part of a row: a net above the words for its direction. */
export function RowNet({ netMinor, currency, isOwn }: NetProps & { isOwn: boolean }) {
  const { t } = useTranslation();

  if (netMinor === 0) {
    return (
      <Text variant="subhead" color="textMuted">
        {t('tabs.net.settled')}
      </Text>
    );
  }
  const creditKey = isOwn ? 'ownCredit' : 'credit';
  const debtKey = isOwn ? 'ownDebt' : 'debt';
  return (
    <>
      <Amount amountMinor={netMinor} currency={currency} signed />
      <Text variant="footnote" color="textMuted">
        {t(`tabs.net.${netMinor > 0 ? creditKey : debtKey}`)}
      </Text>
    </>
  );
}

/** The user's net as the large figure of a screen. */
export function LargeNet({ netMinor, currency, label }: NetProps & { label?: string }) {
  const { t } = useTranslation();
  const unsettledKey = netMinor > 0 ? 'ownCredit' : 'ownDebt';

  return (
    <View accessible style={styles.figure}>
      <Text variant="subhead" weight="medium" color="textSecondary">
        {label ?? t(`tabs.net.${netMinor === 0 ? 'ownSettled' : unsettledKey}`)}
      </Text>
      <Amount variant="display" amountMinor={netMinor} currency={currency} signed testID="net" />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
});
