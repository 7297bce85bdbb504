import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import type { StatsUnit } from '../../hooks/useStatsPeriod';
import { formatDecimal, formatInteger } from '../../i18n/numberFormats';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** From this multiple of the previous value, which may be 0, a percentage says nothing. */
const MAX_PERCENT_RATIO = 10;

type Props = { metric: Metric; unit: StatsUnit; value: number; previousValue: number };

/** Neutral in color: more is not worse, and less is not better. */
export function ComparisonBadge({ metric, unit, value, previousValue }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMetric } = useFormatter();
  const difference = Math.abs(value - previousValue);
  const isUnchanged = difference < 0.005;
  const isIncrease = value > previousValue;

  function formatChange(): string {
    if (isUnchanged) {
      return t('stats.unchanged');
    }
    if (metric === 'cupCount') {
      return formatDecimal(difference);
    }
    if (difference >= previousValue * MAX_PERCENT_RATIO) {
      return formatMetric(metric, difference);
    }
    const percent = (difference / previousValue) * 100;
    return percent < 1 ? '<1%' : `${formatInteger(percent)}%`;
  }

  const text = t('stats.comparison', { change: formatChange(), versus: t(`stats.versus.${unit}`) });
  const direction = t(isIncrease ? 'stats.increase' : 'stats.decrease');
  return (
    <View
      accessible
      role="img"
      aria-label={isUnchanged ? text : `${direction} ${text}`}
      style={[styles.badge, { backgroundColor: colors.surfaceContainer }]}
    >
      {!isUnchanged && (
        <Icon glyph={isIncrease ? ArrowUp : ArrowDown} color="onSurfaceVariant" size={13} />
      )}
      <Text variant="captionStrong" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADII.field,
  },
  text: { flexShrink: 1 },
});
