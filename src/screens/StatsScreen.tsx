import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '../components/HintCard';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { createBarLabels } from '../components/stats/barLabels';
import { BreakdownCards } from '../components/stats/BreakdownCards';
import { MetricCard } from '../components/stats/MetricCard';
import { StatsControls } from '../components/stats/StatsControls';
import { Text } from '../components/Text';
import type { Period } from '../domain/periods';
import type { StatisticsMode } from '../domain/statistics';
import { METRICS } from '../domain/totals';
import { useAppSelector } from '../hooks/redux';
import { useFormatter } from '../hooks/useFormatter';
import { useStatsPeriod } from '../hooks/useStatsPeriod';
import { selectStatistics } from '../state/logSelectors';
import { selectTodayKey } from '../state/selectors';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const todayKey = useAppSelector(selectTodayKey);
  const statsPeriod = useStatsPeriod(todayKey);
  const { unit, period } = statsPeriod;
  const [mode, setMode] = useState<StatisticsMode>('total');
  const statistics = useAppSelector(state => selectStatistics(state, period, mode));
  const labels = statistics.buckets.map(bucket => createBarLabels(unit, bucket, formatter));
  // The cards below the charts start off screen, so they render after them.
  const deferredPeriod = useDeferredValue<Period | null>(period, null);

  function openBar(index: number): void {
    const dateKey = statistics.buckets[index]?.period.startKey ?? period.startKey;
    if (unit === 'year') {
      statsPeriod.showMonth(dateKey);
    } else {
      navigation.navigate('DayDetail', { dateKey });
    }
  }

  return (
    <Screen>
      <ScreenScrollView>
        <StatsControls statsPeriod={statsPeriod} mode={mode} onChangeMode={setMode} />
        {statistics.figures.cupCount === 0 && (
          <HintCard
            drink={{ type: 'other', imageKey: 'glass/water' }}
            title={t('stats.emptyTitle')}
            body={t('stats.emptyBody')}
          />
        )}
        {METRICS.map(metric => (
          <MetricCard
            key={metric}
            metric={metric}
            unit={unit}
            mode={mode}
            statistics={statistics}
            labels={labels}
            onOpenBar={openBar}
          />
        ))}
        {statistics.previousFigures && !statsPeriod.hasNext && (
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t('stats.partialComparison', { count: statistics.comparedDayCount })}
          </Text>
        )}
        {deferredPeriod && <BreakdownCards period={deferredPeriod} />}
      </ScreenScrollView>
    </Screen>
  );
}
