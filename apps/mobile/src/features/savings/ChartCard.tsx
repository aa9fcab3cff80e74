import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { QueryState, type SavingsHistory } from '@/api';
import { useTranslation } from '@/i18n';
import { Card, radius, SegmentedControl, Skeleton, spacing } from '@/ui';

import { BalanceChart } from './BalanceChart';
import { PERIODS, type Period } from './queries';

const SKELETON_HEIGHT = 192;

interface ChartCardProps {
  query: UseQueryResult<SavingsHistory, unknown>;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function ChartCard({ query, period, onPeriodChange }: ChartCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {query.data ? (
        <BalanceChart points={query.data.points} />
      ) : (
        <QueryState
          query={query}
          skeleton={<Skeleton height={SKELETON_HEIGHT} radius={radius.tile} />}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('savings.chart.period')}
        options={PERIODS.map((value) => ({ value, label: t(`savings.chart.periods.${value}`) }))}
        value={period}
        onChange={onPeriodChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
