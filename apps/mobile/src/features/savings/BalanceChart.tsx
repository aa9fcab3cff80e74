import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { BalancePoint } from '@/api';
import { formatDate, formatShortDate, formatSpokenMoney, useTranslation } from '@/i18n';
import { spacing, Text, useTheme } from '@/ui';

import {
  buildLinePath,
  CHART_HEIGHT,
  CHART_INSET,
  findNearestIndex,
  getCoordinates,
} from './chartGeometry';
import { formatSavingsAmount, SAVINGS_CURRENCY } from './currency';

const MARKER_RADIUS = 5;

/** The closing balance of each day. A finger on the chart shows the day below it. */
export function BalanceChart({ points }: { points: BalancePoint[] }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const balances = points.map(({ balanceMinor }) => balanceMinor);
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];

  function selectPoint({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(findNearestIndex(nativeEvent.locationX, width, points.length));
  }

  if (!firstPoint || !lastPoint) return null;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('savings.chart.description', {
        date: formatDate(firstPoint.date),
        firstAmount: formatSpokenMoney(firstPoint.balanceMinor, SAVINGS_CURRENCY),
        lastAmount: formatSpokenMoney(lastPoint.balanceMinor, SAVINGS_CURRENCY),
      })}
      style={styles.chart}
    >
      <Text variant="footnote" weight="medium" color={selectedPoint ? 'textPrimary' : 'textMuted'}>
        {selectedPoint
          ? t('savings.chart.point', {
              amount: formatSavingsAmount(selectedPoint.balanceMinor),
              date: formatShortDate(selectedPoint.date),
            })
          : t('savings.chart.highest', { amount: formatSavingsAmount(Math.max(...balances)) })}
      </Text>
      <View
        testID="savings-chart"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        onResponderRelease={() => setSelectedIndex(null)}
        onResponderTerminate={() => setSelectedIndex(null)}
      >
        {width > 0 && <Plot balances={balances} width={width} selectedIndex={selectedIndex} />}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textMuted">
          {formatShortDate(firstPoint.date)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('common.today')}
        </Text>
      </View>
    </View>
  );
}

type PlotProps = { balances: number[]; width: number; selectedIndex: number | null };

function Plot({ balances, width, selectedIndex }: PlotProps) {
  const { colors } = useTheme();
  const coordinates = getCoordinates(balances, width);
  const linePath = buildLinePath(coordinates);
  const marker = coordinates.at(selectedIndex ?? -1);
  const baselineY = CHART_HEIGHT - CHART_INSET;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id="savingsArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brand} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
      <Path d={`${linePath}V${baselineY}H${CHART_INSET}Z`} fill="url(#savingsArea)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.brandText}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {marker && selectedIndex !== null && (
        <Line x1={marker.x} x2={marker.x} y1={0} y2={baselineY} stroke={colors.textMuted} />
      )}
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors.brandText}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  // `locationX` is relative to the touched view, so no shape may become the touch target.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
