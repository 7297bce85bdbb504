import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCard } from '../components/HintCard';
import { Icon } from '../components/Icon';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { formatRecapTitle } from '../components/recap/recapTitle';
import { createBarLabels } from '../components/stats/barLabels';
import { BrandRanking } from '../components/stats/BrandRanking';
import { MetricCard } from '../components/stats/MetricCard';
import { StatsControls } from '../components/stats/StatsControls';
import { TypeShareCard } from '../components/stats/TypeShareCard';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { StatisticsMode } from '../domain/statistics';
import { METRICS } from '../domain/totals';
import { useAppSelector } from '../hooks/redux';
import { useFormatter } from '../hooks/useFormatter';
import { useStatsPeriod } from '../hooks/useStatsPeriod';
import { selectBreakdown, selectStatistics } from '../state/logSelectors';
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
  const breakdown = useAppSelector(state => selectBreakdown(state, period));
  const labels = statistics.buckets.map(bucket => createBarLabels(unit, bucket, formatter));
  const hasEntries = breakdown.cupCount > 0;
  const periodParams = { unit, dateKey: period.startKey };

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
        {!hasEntries && (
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
        {hasEntries && <TypeShareCard breakdown={breakdown} />}
        {hasEntries && (
          <BrandRanking
            brands={breakdown.topBrands}
            onOpenBrand={brand => navigation.navigate('History', { brand, ...periodParams })}
          />
        )}
        {hasEntries && unit !== 'week' && (
          <Touchable onPress={() => navigation.navigate('Recap', periodParams)}>
            <HintCard
              drink={{ type: 'other', imageKey: 'cup/grape', ice: 'normal' }}
              title={formatRecapTitle(period, formatter)}
              body={t('recap.invitation')}
              trailing={<Icon glyph={ChevronRight} color="onPrimaryContainer" />}
            />
          </Touchable>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
