import { router } from 'expo-router';
import { View } from 'react-native';

import { getCurrencyName, useTranslation } from '@/i18n';
import { useCameraPermission } from '@/services';
import { useMoneyLock } from '@/session';
import {
  Amount,
  createStyles,
  CurrencyFlag,
  Group,
  Icon,
  ListRow,
  radius,
  spacing,
  Text,
  Touchable,
} from '@/ui';

import { CameraDeniedView } from './CameraDeniedView';
import { ManualOptions } from './ManualOptions';

export function PayOptions({ usdBalanceMinor }: { usdBalanceMinor: number }) {
  const { t } = useTranslation();
  const { permission } = useCameraPermission();

  return (
    <>
      {permission === 'denied' ? <CameraDeniedView /> : <ScanCard />}
      <ManualOptions onSelect={(href) => router.push(href)} />
      <Group>
        <ListRow
          label={t('pix.balance')}
          title={getCurrencyName('USD')}
          leading={<CurrencyFlag currency="USD" />}
          trailing={<Amount amountMinor={usdBalanceMinor} currency="USD" />}
          onPress={() => router.push('/currency/USD')}
        />
      </Group>
    </>
  );
}

function ScanCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = useMoneyLock() !== null;

  return (
    <Touchable
      accessibilityLabel={t('pix.scan.title')}
      accessibilityHint={t('pix.scan.subtitle')}
      disabled={isLocked}
      onPress={() => router.push('/pix/scan')}
      style={[styles.card, isLocked && styles.disabled]}
    >
      <View style={styles.mark}>
        <Icon name="qr-code-outline" size={34} color="brand" />
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="title1" color="onBrand">
            {t('pix.scan.title')}
          </Text>
          <Text variant="subhead" color="onBrandSecondary">
            {t('pix.scan.subtitle')}
          </Text>
        </View>
        <Icon name="arrow-forward" size={26} color="onBrand" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radius.header,
    backgroundColor: colors.brand,
  },
  disabled: { opacity: 0.5 },
  mark: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.onBrand,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
