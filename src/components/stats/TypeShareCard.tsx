import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Breakdown } from '../../domain/breakdown';
import { TYPE_LABELS } from '../../domain/servingLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { formatInteger } from '../../i18n/numberFormats';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { TypeIcon } from '../artwork/TypeIcon';
import { Card } from '../Card';
import { Text } from '../Text';

const DIAMETER = 132;
const THICKNESS = 20;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_GAP = 3;

type Props = { breakdown: Breakdown };

function Donut({ breakdown: { typeShares, cupCount } }: Props): ReactNode {
  const { colors } = useTheme();
  const shares = typeShares.filter(share => share.cupCount > 0);
  const gap = shares.length > 1 ? ARC_GAP : 0;
  return (
    <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
      {shares.map((share, index) => {
        const precedingCount = shares.slice(0, index).reduce((sum, item) => sum + item.cupCount, 0);
        const arcLength = Math.max((share.cupCount / cupCount) * CIRCUMFERENCE - gap, 1);
        return (
          <Circle
            key={share.type}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors[share.type]}
            strokeWidth={THICKNESS}
            strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
            transform={`rotate(${(precedingCount / cupCount) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        );
      })}
    </Svg>
  );
}

export function TypeShareCard({ breakdown }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatter();
  return (
    <Card title={t('stats.typeShare')}>
      <View style={styles.content}>
        <View accessible style={styles.donut}>
          <Donut breakdown={breakdown} />
          <Text variant="figure" maxFontSizeMultiplier={1.2}>
            {formatInteger(breakdown.cupCount)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
            {t('stats.cupUnit', { count: breakdown.cupCount })}
          </Text>
        </View>
        <View style={styles.legend}>
          {breakdown.typeShares.map(({ type, percent }) => (
            <View key={type} accessible style={styles.legendRow}>
              <View style={[styles.dot, { backgroundColor: colors[type] }]} />
              <TypeIcon type={type} size={26} />
              <Text style={styles.typeLabel}>{TYPE_LABELS[type][language]}</Text>
              <Text variant="label">{`${percent}%`}</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
  },
  donut: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, maxWidth: '100%', gap: SPACING.md },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
  typeLabel: { flexGrow: 1, flexShrink: 1 },
});
