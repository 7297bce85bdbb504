import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAxisMaximum } from '../../domain/chartAxis';
import type { Statistics, StatisticsMode } from '../../domain/statistics';
import type { Metric } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import type { StatsUnit } from '../../hooks/useStatsPeriod';
import { formatDecimal } from '../../i18n/numberFormats';
import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { ShrinkingText } from '../ShrinkingText';
import { Text } from '../Text';
import { BarChart, type BarLabels } from './BarChart';
import { ComparisonBadge } from './ComparisonBadge';

/** The axis shows values divided by `axisUnit`, with grid lines at multiples of `resolution`. */
const CHART_STYLES: Record<Metric, { color: ColorRole; axisUnit: number; resolution: number }> = {
  spendCents: { color: 'primary', axisUnit: 100, resolution: 500 },
  kcal: { color: 'milk_tea', axisUnit: 1, resolution: 50 },
  cupCount: { color: 'other', axisUnit: 1, resolution: 1 },
};

type Props = {
  metric: Metric;
  unit: StatsUnit;
  mode: StatisticsMode;
  statistics: Statistics;
  labels: BarLabels[];
  onOpenBar: (index: number) => void;
};

export function MetricCard({
  metric,
  unit,
  mode,
  statistics,
  labels,
  onOpenBar,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useFormatter();
  const { figures, previousFigures, elapsedDayCount, buckets } = statistics;
  const { color, axisUnit, resolution } = CHART_STYLES[metric];
  const values = buckets.map(bucket => bucket.figures[metric]);
  const value = figures[metric];

  return (
    <Card role="group" aria-label={t(`metrics.${metric}`)} style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.headline}>
          <Text variant="captionStrong" color="onSurfaceVariant">
            {t(`metrics.${metric}`)}
          </Text>
          <ShrinkingText variant="figure" smallerVariant="header">
            {metric === 'cupCount' ? formatDecimal(value) : formatMetric(metric, value)}
          </ShrinkingText>
          {mode === 'average' && (
            <Text variant="caption" color="onSurfaceVariant">
              {t('stats.divisor', { count: elapsedDayCount })}
            </Text>
          )}
        </View>
        {previousFigures && (
          <ComparisonBadge
            metric={metric}
            unit={unit}
            value={value}
            previousValue={previousFigures[metric]}
          />
        )}
      </View>
      <BarChart
        key={`${unit}/${buckets[0]?.period.startKey}`}
        values={values}
        labels={labels}
        axisMaximum={getAxisMaximum(Math.max(...values), resolution)}
        color={color}
        formatValue={barValue => formatMetric(metric, barValue)}
        formatAxisValue={axisValue => formatDecimal(axisValue / axisUnit)}
        onOpenBar={onOpenBar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  headline: { maxWidth: '100%' },
});
