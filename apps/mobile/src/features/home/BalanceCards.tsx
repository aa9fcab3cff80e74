import { router } from 'expo-router';
import { View } from 'react-native';

import type { Money } from '@/api';
import { getCurrencyName, useTranslation } from '@/i18n';
import {
  Amount,
  createStyles,
  CurrencyFlag,
  HorizontalScroll,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
} from '@/ui';

const FLAG_SIZE = 32;

export function BalanceCards({ balances, isHidden }: { balances: Money[]; isHidden: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <HorizontalScroll>
      {balances.map(({ currency, amountMinor }) => (
        <Touchable
          key={currency}
          testID={`balance-${currency}`}
          onPress={() => router.push(`/currency/${currency}`)}
          style={styles.card}
        >
          <View style={styles.currency}>
            <CurrencyFlag currency={currency} size={FLAG_SIZE} />
            <Text variant="subhead" weight="semibold" aria-hidden>
              {currency}
            </Text>
          </View>
          <View>
            <Amount
              amountMinor={amountMinor}
              currency={currency}
              variant="title3"
              hidden={isHidden}
            />
            <Text variant="footnote" color="textSecondary">
              {getCurrencyName(currency)}
            </Text>
          </View>
        </Touchable>
      ))}
      <Touchable onPress={() => router.push('/exchange')} style={[styles.card, styles.addCard]}>
        <View style={styles.addIcon}>
          <Icon name="add" size={20} />
        </View>
        <Text variant="subhead" weight="medium" color="textSecondary">
          {t('home.addCurrency')}
        </Text>
      </Touchable>
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    minWidth: 136,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  currency: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  addCard: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.handle,
    backgroundColor: colors.canvas,
  },
  addIcon: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
