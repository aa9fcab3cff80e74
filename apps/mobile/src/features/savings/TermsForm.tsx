import { StyleSheet, View } from 'react-native';

import { ErrorBanner, type Savings } from '@/api';
import { formatPercent, useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Button, IconTile, Screen, spacing, Text } from '@/ui';

import { Benefits } from './Benefits';
import { useAcceptTerms } from './queries';
import { RateChangeBanner } from './SavingsBanners';
import { TermsLink } from './TermsLink';

export function TermsForm({ savings, onAccepted }: { savings: Savings; onAccepted?: () => void }) {
  const { t } = useTranslation();
  const lock = useMoneyLock();
  const acceptance = useAcceptTerms();

  return (
    <Screen
      title={t('savings.terms.title')}
      footer={
        <>
          <ErrorBanner error={acceptance.error} />
          <Text variant="footnote" color="textSecondary" align="center">
            {lock?.title ?? t('savings.terms.consent')}
          </Text>
          <Button
            label={t('savings.terms.accept')}
            loading={acceptance.isPending}
            disabled={lock !== null}
            onPress={() => acceptance.mutate(undefined, { onSuccess: () => onAccepted?.() })}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <IconTile icon="leaf" tone="brand" size={56} />
        <Text variant="title1" accessibilityRole="header">
          {t('savings.terms.heading', { rate: formatPercent(savings.currentRateBps) })}
        </Text>
      </View>
      <RateChangeBanner savings={savings} />
      <Benefits />
      <TermsLink url={savings.termsUrl} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
});
