import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, Icon, radius, spacing, Text } from '@/ui';

import { detectBrand, type CardValues } from './cardInput';

const NUMBER_PLACEHOLDER = '•••• •••• •••• ••••';
const MAX_FONT_SCALE = 1.1;

/** Mirrors the form, for comparison with the real card. Screen readers use the fields instead. */
export function CardPreview({ number, expiry }: Pick<CardValues, 'number' | 'expiry'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const brand = detectBrand(number);
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 1 };

  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.row}>
        <View style={styles.chip} />
        {brand === 'other' ? (
          <Icon name="card-outline" size={26} color="tabBarIcon" />
        ) : (
          <Text {...textProps} variant="title2" color="onTabBar">
            {t(`funding.brands.${brand}`)}
          </Text>
        )}
      </View>
      <View style={styles.details}>
        <Text {...textProps} variant="title3" color={number ? 'onTabBar' : 'tabBarIcon'}>
          {number || NUMBER_PLACEHOLDER}
        </Text>
        <Text {...textProps} variant="subhead" color={expiry ? 'onTabBar' : 'tabBarIcon'}>
          {expiry || t('funding.form.expiryPlaceholder')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    aspectRatio: 2,
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chip: { width: 40, height: 30, borderRadius: 7, backgroundColor: colors.brand },
  details: { gap: spacing.xs },
}));
