import { View } from 'react-native';

import { QueryState, type Limits } from '@/api';
import { formatMoney, formatRecentTime, useTranslation } from '@/i18n';
import {
  Amount,
  Card,
  createStyles,
  DetailRow,
  Group,
  radius,
  Screen,
  Section,
  spacing,
  Text,
} from '@/ui';

import { useLimits } from './queries';

function LimitDetails({ limits }: { limits: Limits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingPercent = (limits.remainingUsdMinor / limits.dailyLimitUsdMinor) * 100;

  return (
    <>
      <Card accessible style={styles.card}>
        <Text variant="subhead" color="textSecondary">
          {t('profile.limits.remaining')}
        </Text>
        <Amount variant="display" amountMinor={limits.remainingUsdMinor} currency="USD" />
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${remainingPercent}%` }]} />
        </View>
      </Card>
      <Section footnote={t('profile.limits.footnote')}>
        <Group>
          <DetailRow
            label={t('profile.limits.perTransaction')}
            value={formatMoney(limits.transactionLimitUsdMinor, 'USD')}
          />
          <DetailRow
            label={t('profile.limits.perDay')}
            value={formatMoney(limits.dailyLimitUsdMinor, 'USD')}
          />
          <DetailRow label={t('profile.limits.resets')} value={formatRecentTime(limits.resetsAt)} />
        </Group>
      </Section>
    </>
  );
}

export function LimitsScreen() {
  const { t } = useTranslation();
  const query = useLimits();

  return (
    <Screen title={t('profile.links.limits')} onRefresh={query.refetch}>
      <QueryState query={query}>{(limits) => <LimitDetails limits={limits} />}</QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  track: {
    height: 8,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.brandControl },
}));
