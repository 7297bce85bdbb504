import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatisticsMode } from '../../domain/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { STATS_UNITS, type StatsPeriod } from '../../hooks/useStatsPeriod';
import { SPACING } from '../../theme/tokens';
import { PeriodStepper } from '../PeriodStepper';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

const MODES: StatisticsMode[] = ['total', 'average'];

type Props = {
  statsPeriod: StatsPeriod;
  mode: StatisticsMode;
  onChangeMode: (mode: StatisticsMode) => void;
};

export function StatsControls({ statsPeriod, mode, onChangeMode }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatter();
  return (
    <View style={styles.controls}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {t('tabs.Stats')}
        </Text>
        <SegmentedControl
          label={t('stats.mode')}
          choices={MODES.map(value => ({ value, label: t(`stats.${value}`) }))}
          value={mode}
          isCompact
          onChange={onChangeMode}
        />
      </View>
      <SegmentedControl
        label={t('stats.period')}
        choices={STATS_UNITS.map(value => ({ value, label: t(`stats.unit.${value}`) }))}
        value={statsPeriod.unit}
        onChange={statsPeriod.showUnit}
      />
      <PeriodStepper
        unit={statsPeriod.unit}
        label={formatPeriod(statsPeriod.period)}
        hasNext={statsPeriod.hasNext}
        onPrevious={statsPeriod.showPrevious}
        onNext={statsPeriod.showNext}
        onCurrent={statsPeriod.showCurrent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
