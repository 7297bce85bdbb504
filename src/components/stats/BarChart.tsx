import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextProps } from 'react-native';

import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { ChartBars, PLOT_HEIGHT } from './ChartBars';
import { ChartTooltip } from './ChartTooltip';

const MAX_AXIS_FONT_SCALE = 1.4;

export type BarLabels = {
  /** Empty for a bar without a label on the axis. */
  axis: string;
  short: string;
  full: string;
};

type Props = {
  values: number[];
  labels: BarLabels[];
  axisMaximum: number;
  color: ColorRole;
  formatValue: (value: number) => string;
  formatAxisValue: (value: number) => string;
  onOpenBar: (index: number) => void;
};

function AxisText(textProps: TextProps): ReactNode {
  return (
    <Text
      {...textProps}
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    />
  );
}

export function BarChart({
  values,
  labels,
  axisMaximum,
  color,
  formatValue,
  formatAxisValue,
  onOpenBar,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const formatBar = (index: number): string => formatValue(values[index] ?? 0);
  const getCenter = (index: number): number => (index + 0.5) / values.length;

  return (
    <View>
      <View style={styles.tooltipSlot}>
        {selectedIndex !== null && (
          <ChartTooltip
            text={`${labels[selectedIndex]?.short} · ${formatBar(selectedIndex)}`}
            accessibleName={t('stats.openBucket', { period: labels[selectedIndex]?.full })}
            position={getCenter(selectedIndex)}
            onPress={() => onOpenBar(selectedIndex)}
          />
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.plot}>
          <ChartBars
            fractions={values.map(value => value / axisMaximum)}
            color={color}
            selectedIndex={selectedIndex}
          />
          <View aria-hidden style={styles.periodAxis}>
            {labels.map(
              (label, index) =>
                label.axis !== '' && (
                  <AxisText
                    key={index}
                    style={[styles.periodLabel, { left: `${getCenter(index) * 100}%` }]}
                  >
                    {label.axis}
                  </AxisText>
                ),
            )}
          </View>
          <View style={[StyleSheet.absoluteFill, styles.row]}>
            {labels.map((label, index) => (
              <Pressable
                key={index}
                role="button"
                aria-label={`${label.full}, ${formatBar(index)}`}
                onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
                style={styles.slot}
              />
            ))}
          </View>
        </View>
        <View aria-hidden style={styles.valueAxis}>
          {[1, 0.5, 0].map(fraction => (
            <AxisText key={fraction}>{formatAxisValue(axisMaximum * fraction)}</AxisText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipSlot: { minHeight: 30, paddingTop: 2 },
  row: { flexDirection: 'row' },
  plot: { flex: 1 },
  slot: { flex: 1, minWidth: 0 },
  periodAxis: { height: 24 },
  periodLabel: {
    position: 'absolute',
    top: SPACING.xs,
    width: 48,
    marginLeft: -24,
    textAlign: 'center',
  },
  // Half a line taller at each end, so that the labels center on the grid lines.
  valueAxis: {
    minWidth: 36,
    height: PLOT_HEIGHT + 16,
    marginTop: -8,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingLeft: 6,
  },
});
